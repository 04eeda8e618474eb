import { Icon, Sheet, Touchable } from '@tinlet/mobile/src/components/primitives';
import type { Services } from '@tinlet/mobile/src/services/createServices';
import { createThemedStyles } from '@tinlet/mobile/src/theme/createThemedStyles';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ControlChoices } from './ControlChoices';
import { devControlsStore } from './devControlsStore';
import { EntitlementControl } from './EntitlementControl';

export function DevPanel({ services }: { services: Services }): ReactNode {
  const styles = useStyles();
  const isPanelHidden = useStore(devControlsStore, controls => controls.isPanelHidden);
  const [isOpen, setIsOpen] = useState(false);
  if (isPanelHidden) return null;
  return (
    <>
      <Touchable
        aria-label="Dev controls"
        hitSlop={8}
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <Icon icon={Wrench} size={10} color="tertiaryText" />
      </Touchable>
      <Sheet isVisible={isOpen} title="Dev controls" onClose={() => setIsOpen(false)}>
        <EntitlementControl services={services} onChange={() => setIsOpen(false)} />
        <ControlChoices />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  handle: {
    position: 'absolute',
    top: '45%',
    left: 0,
    width: 14,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radii.chip,
    borderBottomRightRadius: radii.chip,
    backgroundColor: colors.outline,
  },
}));
