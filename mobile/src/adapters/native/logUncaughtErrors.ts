import type { Logger } from '../Logger';

interface RejectionTrackerOptions {
  allRejections: boolean;
  onUnhandled: (rejectionId: number, error: unknown) => void;
}

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: RejectionTrackerOptions): void;
};

/** For release builds, in which React Native crashes without a record and ignores rejections. */
export function logUncaughtErrors(logger: Logger): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logger.logError('uncaughtError', error);
    // defaultHandler ends the process after a fatal error, and readLog waits for the pending write.
    void logger.readLog().finally(() => defaultHandler(error, isFatal));
  });

  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_, error) => logger.logError('unhandledRejection', error),
  });
}
