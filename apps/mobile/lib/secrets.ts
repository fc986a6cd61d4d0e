import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const NAMES = ['refresh-token', 'retired-token', 'cache-key'] as const;
type SecretName = (typeof NAMES)[number];

/** Kept out of backups, so a secret never reaches another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const RETRY_PAUSES_MS = [100, 400, 1500];

/** Read once at launch, so that no later failure of the Keystore can look like a sign-out. */
const loaded = new Map<SecretName, string | null>();

/** SecureStore gives null for a secret that is lost for good. What it throws may pass. */
async function retried<Result>(task: () => Promise<Result>): Promise<Result> {
  for (const pauseMs of RETRY_PAUSES_MS) {
    try {
      return await task();
    } catch {
      await new Promise((resolve) => setTimeout(resolve, pauseMs));
    }
  }
  return task();
}

/** Comes before anything else is stored. When it rejects, nothing has been lost. */
export async function loadSecrets(): Promise<void> {
  const isNewInstall = (await AsyncStorage.getAllKeys()).length === 0;
  for (const name of NAMES)
    loaded.set(name, await retried(() => SecureStore.getItemAsync(name, OPTIONS)));
  // iOS keeps an uninstalled app's Keychain entries, and the phone may have changed hands since.
  if (isNewInstall) await retireSecrets();
}

/** Keeps only what is needed to end the sign-in on the server. It works on unreadable secrets too. */
export async function retireSecrets(): Promise<void> {
  const token = readSecret('refresh-token') ?? readSecret('retired-token');
  await Promise.all(NAMES.map(eraseSecret));
  if (token) await writeSecret('retired-token', token);
}

export function readSecret(name: SecretName): string | null {
  return loaded.get(name) ?? null;
}

export function writeSecret(name: SecretName, value: string): Promise<void> {
  loaded.set(name, value);
  // A retry writes the latest value, so it cannot undo a later write or a sign-out.
  return retried(() => store(name));
}

export function eraseSecret(name: SecretName): Promise<void> {
  loaded.delete(name);
  return retried(() => store(name));
}

function store(name: SecretName): Promise<void> {
  const value = readSecret(name);
  return value === null
    ? SecureStore.deleteItemAsync(name, OPTIONS)
    : SecureStore.setItemAsync(name, value, OPTIONS);
}
