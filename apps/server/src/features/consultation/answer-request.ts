import type { api } from '@portal/contract';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Call } from '../../platform/http/route';
import { lockView, readVisitAs } from '../visits';
import { openRequest } from './seat-request';
import { alertSeat, isSeatOf, readSeats, saveSeat } from './seats';

/** Agreeing keeps the seat for the account that asked, which enters with its next call. */
export async function answerSeatRequest(
  context: Context,
  { caller, params, body }: Call<typeof api.answerSeatRequest>,
): Promise<void> {
  const { view } = await readVisitAs(context, caller, params.id);
  await context.transact(async (tx) => {
    await lockView(tx, view.visit);
    const { own, other } = await readSeats(tx, params.id, caller.role);
    if (!own || !isSeatOf(own, caller)) throw new Refusal('seat_lost');
    const now = new Date();
    const request = openRequest(own, now);
    if (!request) return;

    const { userId, name } = request;
    const emptied = { deviceId: null, session: null, signal: null, request: null };
    const change = body.agree
      ? { ...emptied, id: randomUUID(), userId, name }
      : { request: { ...request, at: now.toISOString(), declined: true } };
    await saveSeat(tx, { ...own, ...change });
    tx.publish([`user:${userId}`], { kind: 'call', id: params.id });
    alertSeat(tx, own);
    if (body.agree) alertSeat(tx, other);
  });
}
