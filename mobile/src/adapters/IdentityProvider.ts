import type { ComponentType } from 'react';

export interface IdentityCredential {
  identityToken: string;
  /** Apple's single-use code, which the server needs to revoke the sign-in. */
  authorizationCode: string | null;
  /** The value whose SHA-256 hash is the nonce claim of identityToken, if it has that claim. */
  nonce?: string;
}

export interface SignInButtonProps {
  colorScheme: 'light' | 'dark';
  onPress: () => void;
}

export interface IdentityProvider {
  /** The provider's official button. */
  SignInButton: ComponentType<SignInButtonProps>;
  /** Resolves with null when the user cancels. */
  signIn(): Promise<IdentityCredential | null>;
  signOut(): Promise<void>;
}
