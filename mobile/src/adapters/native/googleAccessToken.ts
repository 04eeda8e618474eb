import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Mutex } from 'es-toolkit';

// A second call of getTokens or clearCachedAccessToken rejects the one that is in progress.
const tokenMutex = new Mutex();

/** The library gives this rejection the same code as a network error. */
function isConsentDeclined(error: unknown): boolean {
  return error instanceof Error && error.message.startsWith('Failed authentication recovery');
}

/** Resolves with the cached access token, or with a new one if that is expiredToken. */
export async function getGoogleAccessToken(expiredToken?: string): Promise<string> {
  await tokenMutex.acquire();
  try {
    if (expiredToken) await GoogleSignin.clearCachedAccessToken(expiredToken);
    return (await GoogleSignin.getTokens()).accessToken;
  } catch (error) {
    // Closing the consent screen resumes the app, and the drive check would open it again.
    if (isConsentDeclined(error)) await GoogleSignin.signOut();
    throw error;
  } finally {
    tokenMutex.release();
  }
}
