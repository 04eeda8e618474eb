import { Portal } from '@gorhom/portal';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { RegisterOverlayContext } from './OverlayProvider';
import { useBackHandler } from '../../hooks/useBackHandler';

interface OverlayProps {
  label: string | undefined;
  onClose: () => void;
  children: ReactNode;
}

const FADE_DURATION_MS = 120;

function OverlayLayer({ label, onClose, children }: OverlayProps): ReactNode {
  const registerOverlay = useContext(RegisterOverlayContext);
  useEffect(() => registerOverlay?.(), [registerOverlay]);
  useBackHandler(onClose);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={label}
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
  if (!isFocused) {
    return null;
  }
  return (
    <Portal>
      {/* A portal's children get the host's context, so the screen's navigation is passed on. */}
      <NavigationContext value={navigation}>
        <OverlayLayer {...props} />
      </NavigationContext>
    </Portal>
  );
}
