import { expect, test } from 'vitest';
import { toOrderStatus } from './order-status';
import { StatusReply } from './replies';

const read = (reply: object) =>
  toOrderStatus(
    StatusReply.parse({ orderNumber: 'n', amount: 500000, currency: '051', ...reply }),
    'n',
  );

test.each([
  [{ errorCode: 0, orderStatus: 0, actionCode: -100 }, 'untried'],
  [{ orderStatus: 0, actionCode: 1001 }, 'in_progress'],
  [{ orderStatus: '0', actionCode: '116' }, 'declined'],
  [{ orderStatus: 0, actionCode: 151019 }, 'undecided'],
  [{ orderStatus: 1, actionCode: 0 }, 'undecided'],
  [{ orderStatus: 2 }, 'charged'],
  [{ orderStatus: 3 }, 'returned'],
  [{ orderStatus: 4 }, 'returned'],
  [{ orderStatus: 4, paymentAmountInfo: { refundedAmount: 100 } }, 'charged'],
  [{ orderStatus: 5 }, 'verifying'],
  [{ errorCode: '2', orderStatus: 6, actionCode: 71015 }, 'closed'],
  [{ errorCode: '6' }, 'unknown'],
])('%j is %s', (reply, state) => expect(read(reply).state).toBe(state));

test.each([
  { errorCode: 0 },
  { errorCode: '5' },
  { orderStatus: 2, orderNumber: 'other' },
  { orderStatus: 2, amount: null },
])('%j decides nothing', (reply) => expect(() => read(reply)).toThrow('bank:'));

const refund = (amount: number, actionCode = '000') => ({ amount, actionCode });

test.each([
  [[refund(100000)], 4000],
  [[refund(100000), refund(150000)], 2500],
  [[refund(500000, '910')], 5000],
  [[refund(100000), refund(400000)], null],
])(
  'after the refunds %j, in a reply before version 03, the bank holds %s',
  (refunds, amountAmd) => {
    expect(read({ orderStatus: 4, refunds })).toMatchObject(
      amountAmd ? { state: 'charged', charge: { amountAmd } } : { state: 'returned' },
    );
  },
);

test.each(['051', '51', 51])('currency %j is the dram', (currency) => {
  expect(read({ orderStatus: 2, currency })).toMatchObject({
    charge: { inAmd: true, amountAmd: 5000 },
  });
});

test.each([
  ['4000 00** **** **02', { brand: 'Visa', mask: '•••• 02' }],
  ['9051000000001234', { brand: 'ArCa', mask: '•••• 1234' }],
])('only the ending of %s is kept', (pan, card) => {
  expect(read({ orderStatus: 2, cardAuthInfo: { pan } })).toMatchObject({ charge: { card } });
});
