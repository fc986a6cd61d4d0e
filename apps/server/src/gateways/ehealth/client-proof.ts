import { SignJWT } from 'jose';
import { createPrivateKey, randomUUID } from 'node:crypto';
import type { Settings } from '../../platform/config/settings';
import { signingAlgorithmOf } from '../../platform/config/signing-key';

/** SMART Backend Services allows 5 minutes; the rest is room for clocks that differ. */
const ASSERTION_LIFE = '4m';

interface ClientProof {
  headers?: Record<string, string>;
  fields?: Record<string, string>;
}

/** What a request for a token carries to prove who asks. */
export async function clientProof(settings: Settings['ehealth']): Promise<ClientProof> {
  const { clientId, tokenUrl } = settings;
  switch (settings.login) {
    case 'client_secret_post':
      return { fields: { client_id: clientId, client_secret: settings.clientSecret } };
    case 'client_secret_basic': {
      // RFC 6749 §2.3.1 has each half form-encoded first.
      const pair = [clientId, settings.clientSecret].map(encodeURIComponent).join(':');
      return { headers: { authorization: `Basic ${btoa(pair)}` } };
    }
    case 'private_key_jwt': {
      const { signingKey, signingKeyId: kid } = settings;
      const assertion = await new SignJWT({
        iss: clientId,
        sub: clientId,
        aud: tokenUrl,
        jti: randomUUID(),
      })
        .setProtectedHeader({ typ: 'JWT', kid, alg: String(signingAlgorithmOf(signingKey)) })
        .setIssuedAt()
        .setExpirationTime(ASSERTION_LIFE)
        .sign(createPrivateKey(signingKey));
      const type = 'urn:ietf:params:oauth:client-assertion-type:jwt-bearer';
      return { fields: { client_assertion_type: type, client_assertion: assertion } };
    }
    case 'tls_client_auth':
      return { fields: { client_id: clientId } };
  }
}
