import { Agent, request, type Dispatcher } from 'undici';
import { rootCause } from '../db/root-cause';
import { Outage } from '../platform/errors';

const MAX_REPLY_BYTES = 8 * 1024 * 1024;

// It follows no redirect, so a reply cannot send credentials elsewhere.
const dispatcher = new Agent({ maxResponseSize: MAX_REPLY_BYTES });

export interface OutsideCall {
  method: Dispatcher.HttpMethod;
  headers?: Record<string, string>;
  /** A form is sent form-encoded. */
  body?: string | URLSearchParams;
  timeoutMs: number;
}

/** One call to an outside system. No answer, a late one or an oversized one is an Outage. */
export async function callOutside(
  system: Outage['system'],
  url: string | URL,
  { method, headers, body, timeoutMs }: OutsideCall,
): Promise<{ status: number; text: string }> {
  const formType = body instanceof URLSearchParams && {
    'content-type': 'application/x-www-form-urlencoded; charset=utf-8',
  };
  try {
    const reply = await request(url, {
      dispatcher,
      method,
      headers: { ...formType, ...headers },
      body: body?.toString(),
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { status: reply.statusCode, text: await reply.body.text() };
  } catch (error) {
    throw new Outage(system, `no answer (${rootCause(error).code})`);
  }
}

export function parseReply(system: Outage['system'], text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Outage(system, 'the reply is not JSON');
  }
}
