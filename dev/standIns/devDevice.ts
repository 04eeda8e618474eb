import type { Device } from '@tinlet/mobile/src/adapters/Device';

import { getDevControls } from '../controls/devControlsStore';

/** Applies the region and clock controls to device. */
export function createDevDevice(device: Device): Device {
  return {
    ...device,
    getLocale() {
      const { regionCode } = getDevControls();
      return regionCode === 'device' ? device.getLocale() : { ...device.getLocale(), regionCode };
    },
    getTimeMs: () => device.getTimeMs() + getDevControls().clockOffsetMs,
  };
}
