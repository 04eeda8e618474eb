import { Portal } from '@gorhom/portal';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useId } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { OverlayStackContext } from './OverlayProvider';
import { useBackHandler } from '../../hooks/device/useBackHandler';

interface OverlayProps {
  label: string | undefined;
  onClose: () => void;
  children: ReactNode;
}

const FADE_DURATION_MS = 120;

function OverlayLayer({ label, onClose, children }: OverlayProps): ReactNode {
  const overlayId = useId();
  const { overlayIds, registerOverlay } = useContext(OverlayStackContext);
  const isCovered = overlayIds.slice(0, -1).includes(overlayId);
  useEffect(() => registerOverlay(overlayId), [registerOverlay, overlayId]);
  useBackHandler(onClose);

  return (
    <Animated.View
      role="dialog"
      aria-label={label}
      // View ignores aria-modal. TalkBack has no modal views, so covered content is hidden from it.
      accessibilityViewIsModal={!isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Animated.View>
  );
}

/** Renders children above the navigators for as long as the calling screen is focused. */
export function Overlay(props: OverlayProps): ReactNode {
  const navigation = useContext(NavigationContext);
  const isFocused = useIsFocused();
  // The portal host sets no keys, so an overlay would take over the state of one that closes.
  const portalKey = useId();
  // This runs before the portal mounts children, so their autoFocus still opens the keyboard.
  useEffect(() => Keyboard.dismiss(), []);
  if (!isFocused) {
    return null;
  }
  return (
    <Portal>
      {/* A portal's children get the host's context, so the screen's navigation is passed on. */}
      <NavigationContext key={portalKey} value={navigation}>
        <OverlayLayer {...props} />
      </NavigationContext>
    </Portal>
  );
}
