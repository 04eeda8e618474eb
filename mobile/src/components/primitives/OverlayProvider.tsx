import { PortalProvider } from '@gorhom/portal';
import { createContext, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { hideToast, ToastHost } from './Toast';

/** Registers an open overlay and returns the function that unregisters it. */
export const RegisterOverlayContext = createContext<(() => () => void) | null>(null);

/** Hosts sheets, dialogs and toasts above its children. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  const registerOverlay = useCallback(() => {
    // An earlier toast would cover the rows of a sheet.
    hideToast();
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, []);
  return (
    <RegisterOverlayContext value={registerOverlay}>
      <View style={styles.fill}>
        <PortalProvider>
          {/* aria-modal confines only VoiceOver; TalkBack needs the content behind hidden. */}
          <View
            collapsable={false}
            importantForAccessibility={overlayCount > 0 ? 'no-hide-descendants' : 'auto'}
            style={styles.fill}
          >
            {children}
          </View>
        </PortalProvider>
      </View>
      <ToastHost />
    </RegisterOverlayContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
