import { AppState } from 'react-native';

interface IdleMonitor {
  /** Aborted when the transfer has been idle for too long. */
  signal: AbortSignal;
  onProgress: () => void;
}

const IDLE_TIMEOUT_MS = 60_000;
const CHECK_INTERVAL_MS = 1000;

/**
 * blob-util on Android does not end a stalled transfer. Only time in the foreground counts,
 * because a suspended app receives no progress.
 */
export async function runWithIdleTimeout<Result>(
  runTransfer: (monitor: IdleMonitor) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let idleMs = 0;
  const timer = setInterval(() => {
    if (AppState.currentState === 'active') idleMs += CHECK_INTERVAL_MS;
    if (idleMs >= IDLE_TIMEOUT_MS) controller.abort();
  }, CHECK_INTERVAL_MS);
  try {
    return await runTransfer({
      signal: controller.signal,
      onProgress() {
        idleMs = 0;
      },
    });
  } finally {
    clearInterval(timer);
  }
}
