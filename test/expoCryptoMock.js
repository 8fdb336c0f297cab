import { createHash } from 'node:crypto';

// expo-crypto's interface on Node's crypto: jest-expo's own mock returns empty hashes and ids.
export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export async function digest(algorithm, bytes) {
  return Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer;
}

export async function digestStringAsync(algorithm, text) {
  return createHash(algorithm).update(text).digest('hex');
}
