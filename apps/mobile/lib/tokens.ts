import { eraseSecret, readSecret, writeSecret } from './secrets';

/** The body that proves this device's sign-in when refreshing or ending it. */
export interface RefreshProof {
  refreshToken?: string;
}

export const usesCookie: boolean = false;

/** Null when this device is known not to be signed in. */
export async function loadRefreshProof(): Promise<RefreshProof | null> {
  const refreshToken = await readSecret('refresh-token');
  return refreshToken ? { refreshToken } : null;
}

export async function saveRefreshProof({ refreshToken }: RefreshProof): Promise<void> {
  if (refreshToken) await writeSecret('refresh-token', refreshToken);
}

export function eraseRefreshProof(): Promise<void> {
  return eraseSecret('refresh-token');
}
