import type { Lifecycle, Unsubscribe } from '@tinlet/mobile/src/adapters/Lifecycle';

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
};
