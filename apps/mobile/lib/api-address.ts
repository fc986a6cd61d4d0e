/** Where the portal is. A release build talks to nothing but https. */
export function checkedOrigin(address: string | undefined, isDevelopment: boolean): string {
  if (!address) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the portal.');
  const { protocol, origin } = new URL(address);
  if (protocol === 'https:' || (protocol === 'http:' && isDevelopment)) return origin;
  throw new Error('EXPO_PUBLIC_API_URL must start with https:// in a release build.');
}

export const apiOrigin = checkedOrigin(process.env.EXPO_PUBLIC_API_URL, __DEV__);
