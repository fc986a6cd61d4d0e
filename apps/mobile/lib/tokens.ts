import { eraseSecret, readSecret, writeSecret } from './secrets';

/** The body that proves this device's sign-in when refreshing or ending it. */
export interface RefreshProof {
  refreshToken?: string;
}

export const usesCookie: boolean = false;

/** Null when this device is known not to be signed in. */
export async function loadRefreshProof(): Promise<RefreshProof | null> {
  const refreshToken = readSecret('refresh-token');
  return refreshToken ? { refreshToken } : null;
}

export async function saveRefreshProof({ refreshToken }: RefreshProof): Promise<void> {
  if (refreshToken) await writeSecret('refresh-token', refreshToken);
}

/** From now on the proof is only for telling the server that its sign-in has ended. */
export async function retireRefreshProof(): Promise<void> {
  const refreshToken = readSecret('refresh-token');
  await eraseSecret('refresh-token');
  if (refreshToken) await writeSecret('retired-token', refreshToken);
}

export async function loadRetiredProof(): Promise<RefreshProof | null> {
  const refreshToken = readSecret('retired-token');
  return refreshToken ? { refreshToken } : null;
}

export function eraseRetiredProof(): Promise<void> {
  return eraseSecret('retired-token');
}
