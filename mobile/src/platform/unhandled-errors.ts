import type { UnhandledErrorListener } from '@/lib/dependencies';

const FATAL_ERROR_TIMEOUT_MS = 1000;

interface HermesRuntime {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
  }) => void;
}

export function watchUnhandledErrors(listener: UnhandledErrorListener): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    // The default handler ends the process after a fatal error, so the listener runs first.
    const timeout = new Promise((resolve) => setTimeout(resolve, FATAL_ERROR_TIMEOUT_MS));
    void Promise.race([listener(error, 'uncaughtError', isFatal), timeout]).finally(() =>
      defaultHandler(error, isFatal),
    );
  });

  const hermesRuntime: HermesRuntime | null = HermesInternal;
  hermesRuntime?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => {
      // This tracker replaces React Native's, which logs the rejection.
      console.error('Unhandled promise rejection', reason);
      void listener(reason, 'unhandledRejection');
    },
  });
}
