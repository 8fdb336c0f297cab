import { CryptoDigestAlgorithm, digest, digestStringAsync, randomUUID } from 'expo-crypto';

export const crypto = {
  createUuid: () => randomUUID(),
  /** Resolves to the SHA-256 of the UTF-8 encoding of `text`, in lowercase hexadecimal. */
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};

/** Resolves to the SHA-256 of the Uint8Array `bytes`, in lowercase hexadecimal. */
export async function hashBytes(bytes) {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
