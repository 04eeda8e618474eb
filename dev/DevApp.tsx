import { App } from '@tinlet/mobile/src/App';
import { use, type ReactNode } from 'react';

import type { DevControls } from './controls/devControls';
import { devControlsStore } from './controls/devControlsStore';
import { DevPanel } from './controls/DevPanel';
import { createDevServices } from './createDevServices';
import { AccountChooser } from './signIn/AccountChooser';

declare global {
  /** Lets the end-to-end tests change the controls. */
  var setDevControls: (controls: Partial<DevControls>) => void;
}

globalThis.setDevControls = devControlsStore.setState;

const servicesPromise = createDevServices();

export function DevApp(): ReactNode {
  const services = use(servicesPromise);
  return (
    <App services={services}>
      <AccountChooser />
      <DevPanel services={services} />
    </App>
  );
}
