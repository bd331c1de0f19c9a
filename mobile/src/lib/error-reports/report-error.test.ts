import { configureApiClient } from '@/lib/api/configure-client';
import { buildAccount } from '@/test-support/builders';
import { getRequests, mockApi, mockApiError, mockNetworkError } from '@/test-support/mock-api';
import { signInAccount } from '@/test-support/session';
import { testDependencies } from '@/test-support/test-dependencies';

import { reportError, sendStoredErrorReports } from './report-error';

const ROUTE = 'POST /error-reports';

/** A message is reported once per launch, so each test passes its own `code`. */
function buildError(code: string): Error {
  return Object.assign(new Error(), { code });
}

beforeEach(() => {
  configureApiClient(testDependencies.apiUrl);
  mockApi(ROUTE);
});

it('omits the token of a signed-in member', async () => {
  await signInAccount(buildAccount());
  await reportError(buildError('SIGNED_IN'), 'render');

  expect(getRequests(ROUTE).map(({ headers }) => 'Authorization' in headers)).toEqual([false]);
});

it('reports a repeated error once', async () => {
  await reportError(buildError('REPEATED'), 'render');
  await reportError(buildError('REPEATED'), 'render');

  expect(getRequests(ROUTE)).toHaveLength(1);
});

it('defers a fatal error to the next launch', async () => {
  await reportError(buildError('FATAL'), 'uncaughtError', true);
  expect(getRequests(ROUTE)).toEqual([]);

  await sendStoredErrorReports();
  expect(getRequests(ROUTE)).toMatchObject([{ body: { message: 'Error: FATAL' } }]);
});

it('retries an undelivered report until it is sent', async () => {
  mockNetworkError(ROUTE);
  await reportError(buildError('OFFLINE'), 'render');

  mockApi(ROUTE);
  await sendStoredErrorReports();
  await sendStoredErrorReports();

  expect(getRequests(ROUTE)).toHaveLength(2);
});

it('drops a report that the server refuses', async () => {
  mockApiError(ROUTE, 429, 'RATE_LIMITED');
  await reportError(buildError('REFUSED'), 'render');
  await sendStoredErrorReports();

  expect(getRequests(ROUTE)).toHaveLength(1);
});
