import type { Settings } from '@portal/server/platform/config/settings';
import { NATIONAL_ID_SYSTEM } from '../../national/identities';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** The settings for the server at `url`. The run writes invented people, so only loopback is allowed. */
export function targetAt(url: string, env: NodeJS.ProcessEnv): Settings['ehealth'] {
  const {
    EHEALTH_TOKEN_URL: tokenUrl,
    EHEALTH_CLIENT_ID: clientId,
    EHEALTH_CLIENT_SECRET: clientSecret,
  } = env;
  const requireLoopback = (address: string): void => {
    if (URL.canParse(address) && LOOPBACK.test(new URL(address).hostname)) return;
    throw new Error(
      `${address} is not an address on this machine, such as http://127.0.0.1:8103/.`,
    );
  };
  requireLoopback(url);
  if (!tokenUrl || !clientId || !clientSecret) {
    throw new Error('Set EHEALTH_TOKEN_URL, EHEALTH_CLIENT_ID and EHEALTH_CLIENT_SECRET.');
  }
  requireLoopback(tokenUrl);
  return {
    baseUrl: url,
    tokenUrl,
    login: 'client_secret_post',
    clientId,
    clientSecret,
    nationalIdSystem: NATIONAL_ID_SYSTEM,
  };
}
