import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IdentityProvider, SignInButtonProps } from '../IdentityProvider';

const BUTTON_HEIGHT = 52;

function AppleSignInButton({ colorScheme, onPress }: SignInButtonProps): ReactNode {
  const { BLACK, WHITE } = AppleAuthentication.AppleAuthenticationButtonStyle;
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={colorScheme === 'dark' ? WHITE : BLACK}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={styles.button}
      onPress={onPress}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export const appleIdentityProvider: IdentityProvider = {
  SignInButton: AppleSignInButton,
  async signIn() {
    const nonce = randomUUID();
    try {
      const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
        requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      if (identityToken === null) throw new Error('Apple sign-in returned no identityToken');
      return { identityToken, authorizationCode, nonce };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
  // Apple keeps no session in the app, and signOutAsync would show the sign-in dialog.
  signOut: () => Promise.resolve(),
};

const styles = StyleSheet.create({ button: { height: BUTTON_HEIGHT } });
