import { api, type Endpoint, type ReplyOf, type SignedIn } from '@portal/contract';
import { failureOf, ownFailure } from './failure';
import { call, type HttpRequest } from './http';
import {
  eraseRetiredProof,
  loadRefreshProof,
  loadRetiredProof,
  retireRefreshProof,
  saveRefreshProof,
} from './tokens';

export interface SignInEvents {
  /** The server refused the refresh token. */
  onRefused(): void;
  /** The refresh token now belongs to another account, as after a sign-in in another tab. */
  onReplaced(): void;
  /** An expired access token was replaced. */
  onRenewed(): void;
}

interface SignIn {
  events: SignInEvents;
  userId?: string;
  accessToken?: string;
  renewal?: Promise<string>;
}

/** Each sign-in is a new object, so a call can tell that the one it began under has ended. */
let current: SignIn | null = null;

function assertCurrent(signIn: SignIn | null): asserts signIn is SignIn {
  if (!signIn || signIn !== current) throw ownFailure('unauthorized');
}

function isUnauthorized(error: unknown): boolean {
  return failureOf(error)?.code === 'unauthorized';
}

export async function beginSignIn(reply: SignedIn, events: SignInEvents): Promise<void> {
  await saveRefreshProof(reply);
  current = { events, userId: reply.user.id, accessToken: reply.accessToken };
}

/** Takes up the sign-in that this device kept, if any, without waiting for the server. */
export async function resumeSignIn(
  userId: string | undefined,
  events: SignInEvents,
): Promise<boolean> {
  current = null;
  if (await loadRefreshProof()) current = { events, userId };
  return current !== null;
}

/** Ends the sign-in here at once, and on the server as soon as it can be reached. */
export async function endSignIn(): Promise<void> {
  current = null;
  await retireRefreshProof();
  void reportSignOut();
}

/** Tells the server of a sign-out that it has not yet confirmed, if there is one. */
export async function reportSignOut(): Promise<void> {
  const proof = await loadRetiredProof();
  if (proof) await call(api.signOut, { body: proof }).then(eraseRetiredProof, () => undefined);
}

/** Only a refusal ends a sign-in; a timeout or a lost connection leaves it as it was. */
async function refresh(signIn: SignIn): Promise<string> {
  const proof = await loadRefreshProof();
  const reply =
    proof &&
    (await call(api.refresh, { body: proof }).catch((error: unknown) => {
      if (isUnauthorized(error)) return null;
      throw error;
    }));
  assertCurrent(signIn);

  if (!reply || reply.user.id !== (signIn.userId ?? reply.user.id)) {
    current = null;
    if (reply) signIn.events.onReplaced();
    else signIn.events.onRefused();
    throw ownFailure('unauthorized');
  }
  await saveRefreshProof(reply);
  const hadExpired = signIn.accessToken !== undefined;
  signIn.userId = reply.user.id;
  signIn.accessToken = reply.accessToken;
  if (hadExpired) signIn.events.onRenewed();
  return reply.accessToken;
}

/** An access token other than the `refused` one. Callers that need a new one share one refresh. */
export async function accessToken(refused?: string): Promise<string> {
  const signIn = current;
  assertCurrent(signIn);
  if (signIn.accessToken && signIn.accessToken !== refused) return signIn.accessToken;
  signIn.renewal ??= refresh(signIn).finally(() => delete signIn.renewal);
  return signIn.renewal;
}

/** Calls the API as whoever is signed in. A reply that outlives their sign-in is dropped. */
export async function callSignedIn<E extends Endpoint>(
  endpoint: E,
  request: HttpRequest,
): Promise<ReplyOf<E>> {
  const signIn = current;
  const token = await accessToken();
  const reply = await call(endpoint, request, token).catch(async (error: unknown) => {
    assertCurrent(signIn);
    if (!isUnauthorized(error)) throw error;
    return call(endpoint, request, await accessToken(token));
  });
  assertCurrent(signIn);
  return reply;
}
