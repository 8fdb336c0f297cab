import { crypto, hashBytes } from './crypto';

const SHA256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

test('hashText gives SHA-256 in hexadecimal', async () => {
  expect(await crypto.hashText('abc')).toBe(SHA256_OF_ABC);
});

test('hashBytes keeps the leading zero of each byte', async () => {
  expect(await hashBytes(new Uint8Array([97, 98, 99]))).toBe(SHA256_OF_ABC);
});
