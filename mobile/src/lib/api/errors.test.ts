import { AxiosError } from 'axios';

import { getErrorMessage, isUnreachableError } from './errors';

function buildResponseError(status: number, data: unknown) {
  return Object.assign(new AxiosError(), { response: { status, data } });
}

function buildApiError(code: string) {
  return buildResponseError(409, { code, message: 'amount=200', fieldErrors: [] });
}

it.each([
  ['a known code', buildApiError('INSUFFICIENT_POINTS'), 'You don’t have enough points.'],
  ['a code from a newer server', buildApiError('NEW_CODE'), 'Something went wrong.'],
  ['a timeout', new AxiosError('', AxiosError.ETIMEDOUT), 'That took too long.'],
  ['an HTML 502', buildResponseError(502, '<h1>Bad Gateway</h1>'), 'We can’t reach Sniffwell'],
  ['an exception', new TypeError('value is undefined'), 'Something went wrong.'],
])('maps %s to user text', (_, error, expectedText) => {
  expect(getErrorMessage(error)).toContain(expectedText);
});

it.each([
  ['a canceled request', new AxiosError('', AxiosError.ERR_CANCELED)],
  ['a 500', buildResponseError(500, '')],
])('does not treat %s as unreachable', (_, error) => {
  expect(isUnreachableError(error)).toBe(false);
});
