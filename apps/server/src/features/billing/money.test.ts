import { after, api, HOUR_MS, MINUTE_MS, type PayWith } from '@portal/contract';
import { answerChallenge, payOnPage } from '@portal/sandbox/bank/card-holder';
import { movementsOf, stallJobs } from '@portal/sandbox/testing/paying';
import { useWorld, type TestPatient } from '@portal/sandbox/testing/world';
import { eq, not } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bankOrders, visits } from '../../db/tables';
import { refundVisit } from './invoices/refund';

const SEQUENCES = Number(process.env.MONEY_SEQUENCES ?? 200);
const SEED = Number(process.env.MONEY_SEED ?? 1);
/** Sequences advance side by side, each with its own actions, under one bank and one clock. */
const ABREAST = 10;
const STEPS = 10;

const world = useWorld();

/** How often each comes. Several open pages at once are what leads to a surplus or a late charge. */
const weights = {
  pay: 1,
  doubleTap: 1,
  savedCard: 3,
  newCard: 5,
  approve: 1,
  approveOldest: 2,
  decline: 2,
  secure: 1,
  cancel: 2,
  stopWaiting: 2,
  move: 1,
  supportRefund: 1,
  wait: 1,
};
type Action = keyof typeof weights;
const Action = fc.oneof(
  ...Object.entries(weights).map(([name, weight]) => ({
    weight,
    arbitrary: fc.constant(name as Action),
  })),
);

const steps = <Step>(step: fc.Arbitrary<Step>) =>
  fc.array(step, { minLength: STEPS, maxLength: STEPS });
const Batch = fc.record({
  weather: steps(
    fc.record({
      bank: fc.constantFrom(null, null, null, null, 'down' as const, 'lose_reply' as const),
      thenMs: fc.constantFrom(0, 0, 0, 5000, 5000, 2 * MINUTE_MS, 2 * MINUTE_MS, 22 * MINUTE_MS),
    }),
  ),
  sequences: fc.array(
    fc.record({
      startsInMs: fc.constantFrom(10 * MINUTE_MS, 3 * HOUR_MS, 9 * HOUR_MS),
      actions: steps(Action),
    }),
    { minLength: ABREAST, maxLength: ABREAST },
  ),
});

async function book(patient: TestPatient, [slotId, otherSlotId]: string[]) {
  const visit = await patient.call(api.bookVisit, { body: { slotId: slotId! } });
  const [ofVisit, ofInvoice] = [{ params: { id: visit.id } }, { params: { id: visit.invoiceId! } }];
  /** Every page that was ever opened: an abandoned one can still be paid. */
  const pages: string[] = [];
  let refundedBySupport = false;
  const allowed = <Answer extends { status: number }>(answer: Answer) => {
    expect([200, 409, 422, 503]).toContain(answer.status);
    return answer;
  };
  async function pay(body: PayWith) {
    const { bankPageUrl } = allowed(
      await patient.send(api.payInvoice, { ...ofInvoice, body }),
    ).body;
    if (bankPageUrl && !pages.includes(bankPageUrl)) pages.push(bankPageUrl);
  }
  async function onPage(page: string | undefined, card: Parameters<typeof payOnPage>[1]) {
    if (!page) return;
    await payOnPage(page, card);
    await answerChallenge(page, card === 'declined' ? 'cancel' : 'confirm');
  }
  const act: Record<Action, () => unknown> = {
    pay: () => pay({}),
    doubleTap: () => Promise.all([pay({}), pay({})]),
    savedCard: async () => pay({ cardId: (await patient.call(api.listCards)).items[0]?.id }),
    newCard: () => pay({ newCard: true }),
    approve: () => onPage(pages.at(-1), 'approved'),
    approveOldest: () => onPage(pages.shift(), 'mastercard'),
    decline: () => onPage(pages.at(-1), 'declined'),
    secure: () => onPage(pages.at(-1), 'secure'),
    cancel: () => patient.send(api.cancelVisit, ofVisit).then(allowed),
    stopWaiting: () => patient.send(api.stopWaiting, ofVisit).then(allowed),
    move: () =>
      patient.send(api.moveVisit, { ...ofVisit, body: { slotId: otherSlotId! } }).then(allowed),
    supportRefund: async () => {
      const { transact } = world.demo.portal.context;
      if (await transact((tx) => refundVisit(tx, visit.id))) refundedBySupport = true;
    },
    wait: () => undefined,
  };

  async function audit(story: string) {
    const invoice = await patient.call(api.getInvoice, ofInvoice);
    const { status } = await patient.call(api.readVisit, ofVisit);
    const movements = await movementsOf(world, invoice.id);
    const stands = status !== 'cancelled' && !refundedBySupport;
    const owed = invoice.status === 'paid' && stands ? invoice.amountAmd : 0;
    expect(
      movements.reduce((sum, amount) => sum + amount, 0),
      story,
    ).toBe(owed);
    expect([invoice.status, invoice.refund], story).not.toContain('pending');
  }
  return { act, audit };
}

test(
  `charges minus refunds match what is owed in ${SEQUENCES} random sequences`,
  { timeout: SEQUENCES * 5000 },
  async ({ annotate }) => {
    const patients: TestPatient[] = [];
    for (const [batch, { weather, sequences }] of fc
      .sample(Batch, { seed: SEED, numRuns: SEQUENCES / ABREAST, unbiased: true })
      .entries()) {
      // People come back, so that they have saved cards, but not for so long that a card always exists.
      if (batch % 3 === 0)
        patients.splice(0, ABREAST, ...(await Promise.all(sequences.map(() => world.patient()))));
      const slots: string[][] = [];
      for (const { startsInMs } of sequences) {
        const { doctorId } = await world.national.addDoctor();
        const slotAt = (ms: number) =>
          world.national.addSlot({ doctorId, start: after(Date.now(), ms) });
        slots.push([await slotAt(startsInMs), await slotAt(startsInMs + HOUR_MS)]);
      }
      await world.sync();
      const bookings = await Promise.all(patients.map((patient, at) => book(patient, slots[at]!)));

      for (const [step, { bank, thenMs }] of weather.entries()) {
        world.faults.bank = bank;
        await Promise.all(bookings.map(({ act }, at) => act[sequences[at]!.actions[step]!]()));
        if (thenMs) await stallJobs(world, thenMs);
      }
      world.faults.bank = null;
      for (const ms of [2 * MINUTE_MS, 26 * MINUTE_MS, 2 * MINUTE_MS]) await stallJobs(world, ms);

      for (const [at, { audit }] of bookings.entries()) {
        await audit(JSON.stringify({ SEED, batch, weather, ...sequences[at] }));
      }
      expect(await world.db.$count(bankOrders, not(bankOrders.settled))).toBe(0);
      // Past the day's last slot, so that the next bookings overlap none.
      await stallJobs(world, 11 * HOUR_MS);
    }

    // The run proves something only if money moved in every way, and all of it through our orders.
    const orders = await world.db.select().from(bankOrders);
    const count = (kind: string) => orders.filter(({ chargeKind }) => chargeKind === kind).length;
    const charges = { payment: count('payment'), late: count('late'), surplus: count('surplus') };
    const stopped = await world.db.$count(visits, eq(visits.cancelReason, 'doctor_late'));
    const ledger = world.bank.ledger();
    const refunds = ledger.filter(({ kind }) => kind === 'refund').length;
    expect(
      Math.min(...Object.values(charges), refunds, stopped),
      JSON.stringify({ ...charges, stopped }),
    ).toBeGreaterThan(0);
    expect(ledger.length - refunds).toBe(charges.payment + charges.late + charges.surplus);
    await annotate(JSON.stringify({ orders: orders.length, ...charges, refunds, stopped }));
  },
);
