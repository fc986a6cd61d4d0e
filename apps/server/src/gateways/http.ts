import { Agent, request, type Dispatcher } from 'undici';
import { oncePer } from '../db/once-per';
import { rootCause } from '../db/root-cause';
import type { Certificate } from '../platform/config/settings';
import { Outage } from '../platform/errors';
import { Throttled } from './throttled';

const MAX_REPLY_BYTES = 8 * 1024 * 1024;

// An agent follows no redirect, so a reply cannot send credentials elsewhere.
const plainAgent = new Agent({ maxResponseSize: MAX_REPLY_BYTES });
const agentShowing = oncePer(
  (connect: Certificate) => new Agent({ maxResponseSize: MAX_REPLY_BYTES, connect }),
);

export interface OutsideCall {
  method: Dispatcher.HttpMethod;
  headers?: Record<string, string>;
  /** A form is sent form-encoded. */
  body?: string | URLSearchParams;
  timeoutMs: number;
  clientCertificate?: Certificate;
}

export interface OutsideReply {
  status: number;
  headers: Dispatcher.ResponseData['headers'];
  text: string;
}

/** One call to an outside system. No answer, a late or oversized one, or a 429 is an Outage. */
export async function callOutside(
  system: Outage['system'],
  url: string | URL,
  call: OutsideCall,
): Promise<OutsideReply> {
  const reply = await exchange(system, url, call);
  if (reply.status === 429) throw new Throttled(system, reply.headers);
  return reply;
}

async function exchange(
  system: Outage['system'],
  url: string | URL,
  { method, headers, body, timeoutMs, clientCertificate }: OutsideCall,
): Promise<OutsideReply> {
  const formType = body instanceof URLSearchParams && {
    'content-type': 'application/x-www-form-urlencoded; charset=utf-8',
  };
  // `AbortSignal.timeout` would keep its timer, and build an error, long after the call has ended.
  const overdue = new AbortController();
  const timer = setTimeout(() => overdue.abort(), timeoutMs);
  try {
    const reply = await request(url, {
      dispatcher: clientCertificate ? agentShowing(clientCertificate) : plainAgent,
      method,
      headers: { ...formType, ...headers },
      body: body?.toString(),
      signal: overdue.signal,
    });
    return { status: reply.statusCode, headers: reply.headers, text: await reply.body.text() };
  } catch (error) {
    const cause = overdue.signal.aborted ? 'timed out' : rootCause(error).code;
    throw new Outage(system, `no answer (${cause})`);
  } finally {
    clearTimeout(timer);
  }
}

export function parseReply(system: Outage['system'], text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Outage(system, 'the reply is not JSON');
  }
}
