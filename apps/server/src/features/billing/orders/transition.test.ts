import { after, DAY_MS, MINUTE_MS } from '@portal/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Charge, ChargeAnswer, OrderStatus } from '../../../gateways/bank';
import { transition, type Circumstances, type Order, type OrderEvent } from './transition';

const createdAt = new Date('2027-03-01T08:00:00Z');
const now = after(createdAt, MINUTE_MS);
const form = { url: 'https://issuer.example/', fields: {} };
const taken: Charge = { amountAmd: 5000, inAmd: true, reference: '1', card: null, binding: null };

const newCard: Order = {
  id: 'order',
  invoiceId: 'invoice',
  userId: 'user',
  payerPersonId: 'person',
  origin: 'https://portal.example',
  language: 'en',
  createdAt,
  state: 'starting',
  settled: false,
  cardId: null,
  device: null,
  bankOrderId: null,
  pageUrl: null,
  issuerForm: null,
  failure: null,
  endedAt: null,
  chargeKind: null,
  chargedAt: null,
  chargedAmd: null,
  card: null,
  reference: null,
  refundOwedAt: null,
  refundedAt: null,
};
const savedCard: Order = { ...newCard, cardId: 'card' };
const onPage: Order = { ...newCard, state: 'on_page', bankOrderId: 'bank' };
const charging: Order = { ...savedCard, state: 'charging', bankOrderId: 'bank' };
const paid: Order = { ...onPage, state: 'charged', chargedAt: createdAt, settled: true };
const owing: Order = { ...paid, refundOwedAt: createdAt, settled: false };
const orders = {
  newCard,
  savedCard,
  onPage,
  charging,
  paid,
  owing,
  waiting: { ...charging, state: 'starting' },
  failed: { ...onPage, state: 'failed' },
  dropped: { ...savedCard, state: 'dropped' },
  refunded: { ...owing, refundedAt: now, settled: true },
} satisfies Record<string, Order>;

const answered = (answer: ChargeAnswer): OrderEvent => ({ type: 'charge_answered', answer });
const status = (said: object, preceding?: string) =>
  ({
    type: 'status_read',
    status: { bankOrderId: 'bank', ...said } as OrderStatus,
    after: preceding,
  }) as OrderEvent;
const events = {
  due: { type: 'due', originServed: true },
  dueElsewhere: { type: 'due', originServed: false },
  registered: { type: 'registered', bankOrderId: 'bank', pageUrl: 'https://bank.example/' },
  alreadyRegistered: { type: 'already_registered' },
  cardRemoved: { type: 'card_removed' },
  deviceCheck: { type: 'device_check_asked', form },
  challenge: answered({ kind: 'challenge', form }),
  processed: answered({ kind: 'processed' }),
  refused: answered({ kind: 'refused' }),
  loginRefused: answered({ kind: 'login_refused' }),
  untried: status({ state: 'untried' }),
  untriedWithoutId: status({ state: 'untried', bankOrderId: null }),
  untriedOnceProcessed: status({ state: 'untried' }, 'charge_processed'),
  untriedOnceRefused: status({ state: 'untried' }, 'charge_refused'),
  inProgress: status({ state: 'in_progress' }),
  verifying: status({ state: 'verifying' }),
  undecided: status({ state: 'undecided' }),
  unknown: status({ state: 'unknown', bankOrderId: null }),
  declined: status({ state: 'declined', reason: 'over_limit' }),
  closed: status({ state: 'closed', reason: 'timed_out' }),
  charged: status({ state: 'charged', charge: taken }),
  chargedOnceRefunded: status({ state: 'charged', charge: taken }, 'refund'),
  chargedLess: status({ state: 'charged', charge: { ...taken, amountAmd: 50 } }),
  chargedRoubles: status({ state: 'charged', charge: { ...taken, inAmd: false } }),
  returned: status({ state: 'returned' }),
  refundSent: { type: 'refund_sent' },
  callFailed: { type: 'call_failed' },
  dropped: { type: 'dropped' },
  refundOwed: { type: 'refund_owed' },
} satisfies Record<string, OrderEvent>;

const usual: Circumstances = {
  now,
  invoice: { standing: 'payable', amountAmd: 5000 },
  otherIsCharging: false,
};
const circumstances = {
  usual,
  paid: { ...usual, invoice: { standing: 'paid', amountAmd: 5000 } },
  voided: { ...usual, invoice: { standing: 'voided', amountAmd: 5000 } },
  overdue: { ...usual, invoice: { standing: 'overdue', amountAmd: 5000 } },
  otherCharging: { ...usual, otherIsCharging: true },
  after20Minutes: { ...usual, now: after(createdAt, 20 * MINUTE_MS) },
  after25Minutes: { ...usual, now: after(createdAt, 25 * MINUTE_MS) },
  after3Days: { ...usual, now: after(createdAt, 3 * DAY_MS) },
} satisfies Record<string, Circumstances>;

/** The new state, what else changed of note, the effects and the call, in that order. */
function outcomeOf(...given: Parameters<typeof transition>): string {
  const { changes = {}, effects = [], call } = transition(...given);
  return [
    changes.state,
    changes.chargeKind,
    changes.failure,
    changes.pageUrl?.replace(/^.*\/(\w*)$/, 'page:$1'),
    changes.refundOwedAt && 'owed',
    changes.settled && 'settled',
    ...effects.map((effect) => ('notice' in effect ? `notify:${effect.notice}` : effect.type)),
    call && `→ ${call.name}`,
  ]
    .filter(Boolean)
    .join(' ');
}

const RETURNED = 'keep_card notify:returning → read_status';
const PAYS = 'charged payment settled pay_invoice keep_card notify:paid';

test.each<[keyof typeof orders, keyof typeof events, keyof typeof circumstances, string]>([
  ['newCard', 'due', 'usual', '→ register'],
  ['newCard', 'registered', 'usual', 'on_page page:'],
  ['newCard', 'alreadyRegistered', 'usual', 'interrupted'],
  ['newCard', 'callFailed', 'usual', 'interrupted'],
  ['newCard', 'dropped', 'usual', 'dropped'],

  ['savedCard', 'due', 'usual', '→ register'],
  ['savedCard', 'due', 'after20Minutes', 'interrupted'],
  ['savedCard', 'registered', 'usual', 'charging → charge'],
  ['savedCard', 'registered', 'overdue', 'interrupted'],
  ['savedCard', 'registered', 'otherCharging', 'starting'],
  ['savedCard', 'alreadyRegistered', 'usual', '→ read_status'],
  ['savedCard', 'untried', 'usual', 'charging → charge'],
  ['savedCard', 'untriedWithoutId', 'usual', 'interrupted'],
  ['savedCard', 'callFailed', 'usual', ''],
  ['savedCard', 'cardRemoved', 'usual', 'interrupted'],
  ['waiting', 'due', 'otherCharging', 'starting'],
  ['waiting', 'due', 'usual', 'charging → charge'],

  ['charging', 'due', 'usual', '→ read_status'],
  ['charging', 'deviceCheck', 'usual', 'page:device'],
  ['charging', 'challenge', 'usual', 'on_page page:verify'],
  ['charging', 'processed', 'usual', '→ read_status'],
  ['charging', 'refused', 'usual', '→ read_status'],
  ['charging', 'loginRefused', 'usual', 'starting'],
  ['charging', 'callFailed', 'usual', ''],
  ['charging', 'untried', 'usual', 'charging → charge'],
  ['charging', 'untried', 'after20Minutes', 'interrupted'],
  ['charging', 'untriedOnceProcessed', 'usual', ''],
  ['charging', 'untriedOnceRefused', 'usual', 'failed saved_card_refused fail_invoice'],
  ['charging', 'inProgress', 'usual', ''],
  ['charging', 'verifying', 'usual', 'interrupted'],
  ['charging', 'undecided', 'usual', 'undecided'],
  ['charging', 'charged', 'usual', PAYS],

  ['onPage', 'due', 'usual', '→ read_status'],
  ['onPage', 'dueElsewhere', 'usual', 'interrupted → read_status'],
  ['onPage', 'untried', 'usual', ''],
  ['onPage', 'verifying', 'usual', ''],
  ['onPage', 'declined', 'usual', 'failed over_limit fail_invoice'],
  ['onPage', 'closed', 'usual', 'failed timed_out settled fail_invoice'],
  ['onPage', 'returned', 'usual', 'failed reversed settled fail_invoice'],
  ['onPage', 'unknown', 'after20Minutes', ''],
  ['onPage', 'unknown', 'after25Minutes', 'interrupted'],
  ['failed', 'unknown', 'after25Minutes', ''],
  ['failed', 'unknown', 'after3Days', 'settled'],
  ['dropped', 'unknown', 'after25Minutes', 'settled'],
  ['onPage', 'charged', 'usual', PAYS],
  ['onPage', 'chargedLess', 'usual', `charged surplus wrong_amount owed fail_invoice ${RETURNED}`],
  [
    'onPage',
    'chargedRoubles',
    'usual',
    `charged surplus wrong_amount owed fail_invoice ${RETURNED}`,
  ],
  ['onPage', 'refundOwed', 'usual', ''],

  ['failed', 'declined', 'usual', ''],
  ['failed', 'closed', 'usual', 'settled'],
  ['failed', 'charged', 'usual', PAYS],
  ['dropped', 'registered', 'usual', ''],
  ['dropped', 'untried', 'usual', ''],
  ['dropped', 'challenge', 'usual', '→ read_status'],
  ['dropped', 'charged', 'paid', `charged surplus owed ${RETURNED}`],
  ['dropped', 'charged', 'voided', `charged late owed ${RETURNED}`],

  ['paid', 'due', 'paid', ''],
  ['paid', 'charged', 'paid', ''],
  ['paid', 'closed', 'paid', ''],
  ['paid', 'dropped', 'paid', ''],
  ['paid', 'refundOwed', 'paid', 'owed → read_status'],
  ['owing', 'refundOwed', 'paid', ''],
  ['owing', 'due', 'paid', '→ read_status'],
  ['owing', 'charged', 'paid', '→ refund'],
  ['owing', 'refundSent', 'paid', '→ read_status'],
  ['owing', 'chargedOnceRefunded', 'paid', ''],
  ['owing', 'unknown', 'after3Days', ''],
  ['owing', 'returned', 'paid', 'settled notify:refunded'],
  ['refunded', 'charged', 'paid', ''],
  ['refunded', 'returned', 'paid', ''],
])('%s + %s (%s): %s', (order, event, given, outcome) => {
  expect(outcomeOf(orders[order], events[event], circumstances[given])).toBe(outcome);
});

test('in any order of events, a charge is recorded once and money that is owed is never given up', () => {
  const step = fc.tuple(
    fc.constantFrom<OrderEvent>(...Object.values(events)),
    fc.constantFrom<Circumstances>(...Object.values(circumstances)),
  );
  const withDevice: Order = { ...savedCard, device: { userAgent: 'a', accept: 'b' } };
  const run = (first: Order, steps: [OrderEvent, Circumstances][]): void => {
    let order = first;
    for (const [event, given] of steps) {
      const { changes, effects = [], call } = transition(order, event, given);
      if (!changes) expect(effects).toEqual([]);
      if (order.chargedAt)
        expect([changes?.state, changes?.chargedAt]).toEqual([undefined, undefined]);
      order = { ...order, ...changes };
      if (order.refundOwedAt) expect(order.settled).toBe(order.refundedAt !== null);
      if (order.device) expect(['starting', 'charging']).toContain(order.state);
      if (call?.name === 'refund') expect(order.refundOwedAt).not.toBeNull();
      if (call?.name === 'charge') {
        expect([given.invoice.standing, given.otherIsCharging]).toEqual(['payable', false]);
      }
    }
  };
  const sequences = fc.array(step, { minLength: 8, maxLength: 8 });
  fc.assert(fc.property(fc.constantFrom(newCard, withDevice), sequences, run), {
    seed: 1,
    numRuns: 2000,
  });
});
