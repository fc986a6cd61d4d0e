// expo-crypto's interface over Node's AES-GCM, so that tests see real ciphertext.
import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

const keyOf = (bytes: Buffer) => ({ bytes, encoded: async () => bytes.toString('base64') });
const sealedOf = (bytes: Buffer) => ({ bytes, combined: async () => bytes.toString('base64') });

export const AESEncryptionKey = {
  generate: async () => keyOf(randomBytes(32)),
  import: async (encoded: string) => keyOf(Buffer.from(encoded, 'base64')),
};

export const AESSealedData = {
  fromCombined(bytes: Uint8Array) {
    if (typeof bytes === 'string') throw new Error('Android takes only bytes here.');
    return sealedOf(Buffer.from(bytes));
  },
};

export async function aesEncryptAsync(plain: Uint8Array, key: { bytes: Buffer }) {
  const iv = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
  return sealedOf(Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]));
}

export async function aesDecryptAsync({ bytes }: { bytes: Buffer }, key: { bytes: Buffer }) {
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, 12));
  decipher.setAuthTag(bytes.subarray(-16));
  return Uint8Array.from(
    Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]),
  );
}
