import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

/** Returns the SHA-256 digest in lowercase hexadecimal. */
export async function hashBytes(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, byte => byte.toString(16).padStart(2, '0')).join('');
}
