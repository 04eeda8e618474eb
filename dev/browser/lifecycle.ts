import type { Lifecycle, Unsubscribe } from '@tinlet/mobile/src/adapters/Lifecycle';

// Chromium can withhold an idle period for many seconds.
const IDLE_OPTIONS = { timeout: 1000 };

function addWindowListener(eventNames: string[], listener: () => void): Unsubscribe {
  const controller = new AbortController();
  eventNames.forEach(name => addEventListener(name, listener, { signal: controller.signal }));
  return () => controller.abort();
}

export const browserLifecycle: Lifecycle = {
  onResume: listener =>
    addWindowListener(['visibilitychange'], () => {
      if (!document.hidden) listener();
    }),
  onPause: listener =>
    addWindowListener(['visibilitychange'], () => {
      if (document.hidden) listener();
    }),
  onConnectivityChange: listener =>
    addWindowListener(['online', 'offline'], () => listener(navigator.onLine)),
  waitUntilIdle: () => new Promise(resolve => requestIdleCallback(() => resolve(), IDLE_OPTIONS)),
};
