import AsyncStorage from '@react-native-async-storage/async-storage';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { createQueue } from './queue';
import { eraseSecret, readSecret, writeSecret } from './secrets';

export interface CacheStorage {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, text: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}

/** A slow write must not land after the wipe that followed it. */
const inOrder = createQueue();

async function readKey(): Promise<AESEncryptionKey | null> {
  const encoded = readSecret('cache-key');
  return encoded ? AESEncryptionKey.import(encoded, 'base64') : null;
}

async function createKey(): Promise<AESEncryptionKey> {
  const key = await AESEncryptionKey.generate();
  await writeSecret('cache-key', await key.encoded('base64'));
  return key;
}

/** Android's `fromCombined` takes only bytes, though its type also promises base64. */
function sealedData(base64: string): AESSealedData {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < bytes.length; at++) bytes[at] = binary.charCodeAt(at);
  return AESSealedData.fromCombined(bytes);
}

async function read(name: string): Promise<string | null> {
  const [sealed, key] = await Promise.all([AsyncStorage.getItem(name), readKey()]);
  if (!sealed || !key) return null;
  return new TextDecoder().decode(await aesDecryptAsync(sealedData(sealed), key));
}

async function write(name: string, text: string): Promise<void> {
  const key = (await readKey()) ?? (await createKey());
  const sealed = await aesEncryptAsync(new TextEncoder().encode(text), key);
  await AsyncStorage.setItem(name, await sealed.combined('base64'));
}

/** Without the key, whatever the file system still holds of the cache is unreadable. */
async function erase(name: string): Promise<void> {
  await Promise.all([eraseSecret('cache-key'), AsyncStorage.removeItem(name)]);
}

/** AsyncStorage under AES-256-GCM. A cache that cannot be decrypted reads as empty. */
export const cacheStorage: CacheStorage = {
  getItem: (name) => inOrder(() => read(name)).catch(() => null),
  setItem: (name, text) => inOrder(() => write(name, text)),
  removeItem: (name) => inOrder(() => erase(name)),
};
