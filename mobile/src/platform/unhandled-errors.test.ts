import { watchUnhandledErrors } from './unhandled-errors';

const error = new Error('failure');
const defaultHandler = jest.fn();
const setGlobalHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

beforeEach(() => {
  Object.assign(globalThis, {
    ErrorUtils: { getGlobalHandler: () => defaultHandler, setGlobalHandler },
    HermesInternal: { enablePromiseRejectionTracker },
  });
});

it('passes an uncaught error to the listener and then to the default handler', async () => {
  const listener = jest.fn(async () => undefined);
  watchUnhandledErrors(listener);

  setGlobalHandler.mock.lastCall[0](error, true);
  expect(listener).toHaveBeenCalledWith(error, 'uncaughtError', true);
  expect(defaultHandler).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(0);
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

it('calls the default handler after 1 s when the listener never settles', async () => {
  watchUnhandledErrors(() => new Promise(() => undefined));

  setGlobalHandler.mock.lastCall[0](error, true);
  await jest.advanceTimersByTimeAsync(1000);

  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

it('passes an unhandled rejection to the listener', () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const listener = jest.fn(async () => undefined);
  watchUnhandledErrors(listener);

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error);

  expect(listener).toHaveBeenCalledWith(error, 'unhandledRejection');
});
