import { expect } from '@playwright/test';

import type { TinletApp } from './TinletApp';

export async function disconnectDevices(...devices: TinletApp[]) {
  for (const device of devices) await device.setDevControls({ network: 'offline' });
}

/** Connects each device once the one before it has sent all its edits. */
export async function syncInOrder(...devices: TinletApp[]) {
  for (const device of devices) {
    await device.setDevControls({ network: 'online' });
    const getQueuedKeys = () =>
      device.page.evaluate(() => Object.keys(localStorage).filter(key => key.includes('/edits/')));
    await expect.poll(getQueuedKeys).toEqual([]);
  }
}
