import { createPrivateKey } from 'node:crypto';

const MIN_RSA_BITS = 2048;

/** The algorithm that SMART Backend Services sets for a PEM private key; null if it allows none. */
export function signingAlgorithmOf(pem: string): 'RS384' | 'ES384' | null {
  try {
    const { asymmetricKeyType, asymmetricKeyDetails = {} } = createPrivateKey(pem);
    if (asymmetricKeyDetails.namedCurve === 'secp384r1') return 'ES384';
    const bits = asymmetricKeyDetails.modulusLength ?? 0;
    return asymmetricKeyType === 'rsa' && bits >= MIN_RSA_BITS ? 'RS384' : null;
  } catch {
    return null;
  }
}
