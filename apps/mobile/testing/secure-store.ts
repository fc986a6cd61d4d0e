// Stands in for expo-secure-store's native module. The library's own JavaScript runs above it.
export const secrets = new Map<string, string>();
/** How many of the next calls fail, as Android's Keystore does now and then. */
export const keystore = { failures: 0 };

async function attempt<Result>(task: () => Result) {
  if (keystore.failures === 0) return task();
  keystore.failures--;
  throw new Error('Could not decrypt the value. Caused by: Keystore operation failed');
}

export const nativeSecureStore = {
  getValueWithKeyAsync: (name: string) => attempt(() => secrets.get(name) ?? null),
  setValueWithKeyAsync: (value: string, name: string) => attempt(() => secrets.set(name, value)),
  deleteValueWithKeyAsync: (name: string) => attempt(() => secrets.delete(name)),
};
