import type { Lifecycle } from '@tinlet/mobile/src/adapters/Lifecycle';
import { createEmitter } from '@tinlet/mobile/src/services/createEmitter';

import { devControlsStore } from '../controls/devControlsStore';

/** Adds the events that a change of the controls implies: a clock or drive change is a resume. */
export function createDevLifecycle(lifecycle: Lifecycle): Lifecycle {
  const resumeEmitter = createEmitter();
  const connectivityEmitter = createEmitter<boolean>();
  lifecycle.onResume(resumeEmitter.emit);
  lifecycle.onConnectivityChange(connectivityEmitter.emit);

  devControlsStore.subscribe((controls, previousControls) => {
    if (controls.network !== previousControls.network) {
      connectivityEmitter.emit(controls.network !== 'offline');
    }
    if (
      controls.clockOffsetMs !== previousControls.clockOffsetMs ||
      controls.isDriveAvailable !== previousControls.isDriveAvailable
    ) {
      resumeEmitter.emit();
    }
  });

  return {
    ...lifecycle,
    onResume: resumeEmitter.subscribe,
    onConnectivityChange: connectivityEmitter.subscribe,
  };
}
