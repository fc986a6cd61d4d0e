import { retireRefreshProof } from './tokens';

/** A browser's one secret is a cookie, which scripts cannot read. */
export async function loadSecrets(): Promise<void> {}

export const retireSecrets = retireRefreshProof;
