import { AxiosError } from 'axios';

import { sanitizeError } from './sanitize-error';

const HERMES_FRAME = '    at savePost (address at index.android.bundle:1:2345)';

function buildError(message: string, frames = [HERMES_FRAME]): Error {
  return Object.assign(new Error(message), { stack: [`Error: ${message}`, ...frames].join('\n') });
}

it.each([
  'Bearer eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln was refused',
  'No account for alice@example.com',
  'GET https://api.example.com/products?query=kidney+diet failed',
  'Could not save Mochi has been sick since Monday',
  "Cannot read property 'my dog is sick' of undefined",
  'Meet me\n    at Maple (around 1:10:30)',
  '',
])('omits the message %j', (message) => {
  expect(sanitizeError(buildError(message))).toEqual({
    message: 'Error in savePost',
    stack: 'savePost@1:2345',
  });
});

it('keeps a message that the engine builds from source code', () => {
  const { message } = sanitizeError(new TypeError("Cannot read property 'name' of undefined"));

  expect(message).toBe("TypeError: Cannot read property 'name' of undefined");
});

it('omits the input that follows a known message', () => {
  const { message } = sanitizeError(new SyntaxError('JSON Parse error: Unexpected token: Mochi'));

  expect(message).toBe('SyntaxError: JSON Parse error');
});

it('uses the code of a library error', () => {
  const { message } = sanitizeError(new AxiosError('/products?query=kidney', 'ERR_NETWORK'));

  expect(message).toBe('AxiosError: ERR_NETWORK');
});

it('keeps only the type of a thrown value that is not an Error', () => {
  expect(sanitizeError('alice@example.com')).toEqual({ message: 'Thrown string', stack: '' });
});

it('omits paths and query strings from stack frames', () => {
  const error = buildError('', ['    at http://127.0.0.1/alice/index.bundle?token=abc:10:20']);

  expect(sanitizeError(error).stack).toBe('anonymous@10:20');
});

it('keeps at most 20 frames', () => {
  const { stack } = sanitizeError(buildError('', Array(50).fill(HERMES_FRAME)));

  expect(stack.split('\n')).toHaveLength(20);
});
