import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';

import { appleIdentityProvider } from './appleIdentityProvider';
import { createGoogleIdentityProvider } from './googleIdentityProvider';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn() },
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => `${algorithm} of ${text}`,
  randomUUID: () => 'nonce-1',
}));
jest.mock('./googleDrive', () => ({ GOOGLE_DRIVE_SCOPE: 'drive.file' }));

describe('Apple', () => {
  it('returns the identity token, the authorization code and the nonce', async () => {
    signInAsync.mockResolvedValue({ identityToken: 'jwt', authorizationCode: 'code', user: 'u' });

    expect(await appleIdentityProvider.signIn()).toEqual({
      identityToken: 'jwt',
      authorizationCode: 'code',
      nonce: 'nonce-1',
    });
  });

  it('gives Apple the hash of the nonce', async () => {
    signInAsync.mockResolvedValue({ identityToken: 'jwt', authorizationCode: 'code' });

    await appleIdentityProvider.signIn();

    expect(signInAsync.mock.lastCall[0].nonce).toBe('SHA-256 of nonce-1');
  });

  it('resolves with null on ERR_REQUEST_CANCELED', async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

    expect(await appleIdentityProvider.signIn()).toBeNull();
  });

  it('rejects on any other error', async () => {
    signInAsync.mockRejectedValue(
      Object.assign(new Error('failed'), { code: 'ERR_REQUEST_FAILED' }),
    );

    await expect(appleIdentityProvider.signIn()).rejects.toThrow('failed');
  });
});

describe('Google', () => {
  it('returns the identity token', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'jwt' } });

    expect(await createGoogleIdentityProvider('client').signIn()).toEqual({
      identityToken: 'jwt',
      authorizationCode: null,
    });
  });

  it('resolves with null on a cancelled response', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await createGoogleIdentityProvider('client').signIn()).toBeNull();
  });
});
