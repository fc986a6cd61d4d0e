import { createHmac } from 'node:crypto';
import type { Settings } from '../../platform/config/settings';

/** Each use has its own hashes, so that nothing stored is also a token. */
type Purpose =
  'access' | 'seal' | 'refresh' | 'successor' | 'code' | 'phone' | 'national-id' | 'address';

/** Keyed, because codes, phones and IDs are few enough to try them all against a plain hash. */
export function keyedHash({ secret }: Settings, purpose: Purpose, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
