import { api, type Endpoint, type SignedIn, type User } from '@portal/contract';
import { ApiClient, type Answer, type ClientRequest } from './api-client';
import type { Credentials } from './national';
import type { SmsCentre } from './sms-centre';

/** A user's device. Like the app, it refreshes once when its access token has lapsed. */
export class SignedInClient extends ApiClient {
  refreshToken: string | undefined;
  user: User;

  constructor(origin: string, signedIn: SignedIn) {
    super(origin, signedIn.accessToken);
    this.refreshToken = signedIn.refreshToken;
    this.user = signedIn.user;
  }

  override async send<E extends Endpoint>(
    endpoint: E,
    request?: ClientRequest<E>,
  ): Promise<Answer<E>> {
    const answer = await super.send(endpoint, request);
    if (answer.status !== 401) return answer;
    const renewed = await super.send(api.refresh, { body: { refreshToken: this.refreshToken } });
    if (renewed.status !== 200) return answer;
    ({
      accessToken: this.accessToken,
      refreshToken: this.refreshToken,
      user: this.user,
    } = renewed.body);
    return super.send(endpoint, request);
  }
}

export function lastCode(sms: SmsCentre, phone: string): string {
  return /\d{6}/.exec(sms.inbox(phone)[0]?.text ?? '')?.[0] ?? '';
}

/** Signs in as a person would: asks for a code, reads the message and sends the code back. */
export async function signIn(
  origin: string,
  sms: SmsCentre,
  phone: string,
): Promise<SignedInClient> {
  const anonymous = new ApiClient(origin);
  await anonymous.call(api.sendCode, { body: { phone } });
  const body = { phone, code: lastCode(sms, phone) };
  return new SignedInClient(origin, await anonymous.call(api.verifyCode, { body }));
}

export async function signInAndIdentify(
  origin: string,
  sms: SmsCentre,
  { phone, nationalId, birthDate }: Credentials,
): Promise<SignedInClient> {
  const client = await signIn(origin, sms, phone);
  if (!client.user.identified) await client.call(api.identify, { body: { nationalId, birthDate } });
  return client;
}
