import type { Links } from '@tinlet/mobile/src/adapters/Links';

import { devControlsStore, getDevControls } from '../controls/devControlsStore';

/** The blocking screen covers the dev controls, so its Open Settings button enables the drive. */
export function createDevLinks(links: Links): Links {
  return {
    ...links,
    async openAppSettings() {
      if (getDevControls().isDriveAvailable) await links.openAppSettings();
      else devControlsStore.setState({ isDriveAvailable: true });
    },
  };
}
