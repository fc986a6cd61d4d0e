import { SECOND_MS } from '@portal/contract';
import type { z } from 'zod';
import { Outage } from '../../platform/errors';
import { callOutside, parseReply } from '../http';

export const CALL_TIMEOUT_MS = 20 * SECOND_MS;

/** Posts a form to an address relative to the gateway's, and gives the reply's text. */
export async function post(
  baseUrl: string,
  name: string,
  fields: Record<string, string>,
  timeoutMs = CALL_TIMEOUT_MS,
): Promise<string> {
  const url = new URL(name, baseUrl.replace(/\/?$/, '/'));
  const body = new URLSearchParams(fields);
  const answer = await callOutside('bank', url, { method: 'POST', body, timeoutMs });
  if (answer.status !== 200) throw new Outage('bank', `${name}: status ${answer.status}`);
  return answer.text;
}

export async function callGateway<Reply>(
  baseUrl: string,
  name: string,
  schema: z.ZodType<Reply>,
  fields: Record<string, string>,
  timeoutMs?: number,
): Promise<Reply> {
  const reply = schema.safeParse(parseReply('bank', await post(baseUrl, name, fields, timeoutMs)));
  if (!reply.success) throw new Outage('bank', `${name}: a malformed reply`);
  return reply.data;
}
