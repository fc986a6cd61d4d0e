import * as SecureStore from 'expo-secure-store';

type SecretName = 'refresh-token' | 'retired-token' | 'cache-key';

/** Kept out of backups, so a secret never reaches another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A secret that the system can no longer decrypt is as good as none. */
export function readSecret(name: SecretName): Promise<string | null> {
  return SecureStore.getItemAsync(name, OPTIONS).catch(() => null);
}

export function writeSecret(name: SecretName, value: string): Promise<void> {
  return SecureStore.setItemAsync(name, value, OPTIONS);
}

export function eraseSecret(name: SecretName): Promise<void> {
  return SecureStore.deleteItemAsync(name, OPTIONS);
}
