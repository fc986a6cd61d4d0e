import type { RefreshProof } from './tokens';

// The refresh token is an HttpOnly cookie, which only the server can remove. This mark keeps a
// sign-out made without a connection from being undone by the next reload.
const SIGNED_OUT_KEY = 'signed-out';
const SERVER_UNTOLD = 'untold';

export const usesCookie = true;

export async function loadRefreshProof(): Promise<RefreshProof | null> {
  return localStorage.getItem(SIGNED_OUT_KEY) ? null : {};
}

export async function saveRefreshProof(): Promise<void> {
  localStorage.removeItem(SIGNED_OUT_KEY);
}

export async function retireRefreshProof(): Promise<void> {
  localStorage.setItem(SIGNED_OUT_KEY, SERVER_UNTOLD);
}

export async function loadRetiredProof(): Promise<RefreshProof | null> {
  return localStorage.getItem(SIGNED_OUT_KEY) === SERVER_UNTOLD ? {} : null;
}

export async function eraseRetiredProof(): Promise<void> {
  if (await loadRetiredProof()) localStorage.setItem(SIGNED_OUT_KEY, 'yes');
}
