// Stands in for expo-secure-store's native module. The library's own JavaScript runs above it.
export const secrets = new Map<string, string>();
/** How many of the next calls fail, as Android's Keystore does now and then. */
export const keystore = { failures: 0 };

async function use<Result>(task: () => Result) {
  if (keystore.failures === 0) return task();
  keystore.failures--;
  throw new Error('Could not decrypt the value. Caused by: Keystore operation failed');
}

export const nativeSecureStore = {
  getValueWithKeyAsync: (name: string) => use(() => secrets.get(name) ?? null),
  setValueWithKeyAsync: (value: string, name: string) => use(() => secrets.set(name, value)),
  deleteValueWithKeyAsync: (name: string) => use(() => secrets.delete(name)),
};
