import { api, texts, type Card, type Invoice } from '@portal/contract';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { live, refuse, renderApp, server, setOnline, settle, TIMEOUT } from '@/testing/app';
import { NOW, patientMe } from '@/testing/people';

const ID = '5b0c1f0e-8a54-4f0b-9d0a-3f1a2b3c4d5e';
const unpaid: Invoice = {
  id: ID,
  visitId: 'visit',
  personId: patientMe.personId!,
  patientName: 'Anahit Sargsyan',
  amountAmd: 5000,
  status: 'unpaid',
  createdAt: NOW,
  paidAt: null,
  voidedAt: null,
  refund: null,
  lastFailure: null,
  canPay: true,
  payBy: NOW,
  blocked: false,
  attempt: null,
  bankPageUrl: null,
  someoneElsePaying: false,
  someoneElseCharging: false,
  visit: {
    serviceType: 'consultation',
    serviceCode: null,
    serviceName: null,
    start: NOW,
    doctorName: 'Dr Aram Petrosyan',
    facilityName: 'Heart Centre',
  },
  timeline: [{ kind: 'issued', at: NOW }],
};
const visa: Card = {
  id: ID,
  userId: patientMe.id,
  brand: 'Visa',
  mask: '•••• 1111',
  expiry: '12/30',
  expired: false,
  isDefault: true,
};

let invoice: Invoice;

async function openPayment(bankPageUrl = 'https://bank.invalid/pay') {
  invoice = unpaid;
  server.on(api.getInvoice, () => invoice);
  server.on(api.payInvoice, () => {
    invoice = {
      ...unpaid,
      status: 'pending',
      attempt: { id: 'attempt', cardId: null, canReplace: true },
      bankPageUrl,
    };
    return invoice;
  });
  await renderApp(`/invoices/${ID}`);
}

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

test('check 7: a new card pays on the bank’s page, which closes when the server says paid', async () => {
  await openPayment();
  await press(/^Pay 5,000/);
  expect(server.calls(api.payInvoice)).toMatchObject([{ body: { newCard: true } }]);
  expect(screen.getByTestId('bank-page').props.source).toEqual({ uri: 'https://bank.invalid/pay' });
  server.on(api.listCards, { items: [visa], next: null });
  invoice = { ...unpaid, status: 'paid', paidAt: NOW, canPay: false };
  await live.emit({ kind: 'invoice', id: ID });
  expect(screen.queryByTestId('bank-page')).toBeNull();
  expect(screen.getByText('Paid')).toBeTruthy();

  act(() => router.push('/cards'));
  await settle();
  expect(screen.getByText(/•••• 1111/)).toBeTruthy();
  expect(screen.getByText('Default')).toBeTruthy();
});

test('check 8: without a socket, a decline shows as failed and then unpaid with Retry', async () => {
  await openPayment();
  await live.drop();
  await press(/^Pay 5,000/);
  invoice = {
    ...unpaid,
    status: 'failed',
    timeline: [{ kind: 'failed', reason: 'not_enough_funds', at: NOW }],
  };
  await settle(2500);
  expect(screen.getByText('Failed')).toBeTruthy();
  invoice = { ...invoice, status: 'unpaid' };
  await settle(2500);
  expect(screen.getByText('Unpaid')).toBeTruthy();
  expect(screen.getByText('Payment failed: not enough funds.')).toBeTruthy();
  await press('Retry');
  expect(server.calls(api.payInvoice)).toHaveLength(2);
});

test.each(['http://bank.invalid/pay', 'javascript:alert(1)'])(
  '%s is not opened',
  async (address) => {
    await openPayment(address);
    await press(/^Pay 5,000/);
    expect(screen.queryByTestId('bank-page')).toBeNull();
    expect(screen.getByText(/not secure/)).toBeTruthy();
  },
);

test('the default card pays in one tap, and not while offline', async () => {
  server.on(api.listCards, { items: [visa], next: null });
  await openPayment();
  await setOnline(false);
  expect(screen.getByRole('button', { name: /^Pay 5,000/ })).toBeDisabled();
  await setOnline(true);
  await press(/^Pay 5,000/);
  expect(server.calls(api.payInvoice)).toMatchObject([{ body: { cardId: visa.id } }]);
});

test('the web view follows the payment from the check of the device to the challenge', async () => {
  server.on(api.listCards, { items: [visa], next: null });
  await openPayment('https://portal.invalid/device');
  await press(/^Pay 5,000/);
  expect(server.calls(api.payInvoice)).toMatchObject([
    { body: { device: { screenWidth: expect.any(Number), timeZoneOffset: expect.any(Number) } } },
  ]);
  invoice = { ...invoice, bankPageUrl: 'https://portal.invalid/verify' };
  await live.emit({ kind: 'invoice', id: ID });
  expect(screen.getByTestId('bank-page').props.source).toEqual({ uri: invoice.bankPageUrl });
});

test('Pay waits while somebody else’s charge is on its way', async () => {
  await openPayment();
  invoice = { ...unpaid, status: 'pending', someoneElsePaying: true, someoneElseCharging: true };
  await live.emit({ kind: 'invoice', id: ID });
  expect(screen.getByText('Someone else’s payment is with the bank')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Waiting for the bank' })).toBeDisabled();
});

test('a refused Pay is shown, though an earlier attempt is still unfinished', async () => {
  server.on(api.listCards, { items: [visa], next: null });
  await openPayment();
  fireEvent.press(screen.getByRole('radio', { name: /^New card/ }));
  await press(/^Pay 5,000/);
  await press('Close the bank’s page');

  server.on(api.payInvoice, () => refuse('card_expired'));
  fireEvent.press(screen.getByRole('radio', { name: /1111/ }));
  await press(/^Pay 5,000/);
  expect(screen.getByText(texts.en.errors.card_expired)).toBeTruthy();
});

test('when the reply to Pay is lost, the invoice tells of the charge and then of its decline', async () => {
  server.on(api.listCards, { items: [visa], next: null });
  await openPayment();
  server.on(api.payInvoice, () => TIMEOUT);
  await press(/^Pay 5,000/);
  const attempt = { id: 'attempt', cardId: visa.id, canReplace: false };
  invoice = { ...unpaid, status: 'pending', attempt };
  await settle(20_000);
  expect(screen.getByText(texts.en.payments.waiting.body)).toBeTruthy();

  invoice = {
    ...unpaid,
    timeline: [{ kind: 'failed', reason: 'over_limit', at: NOW }, ...unpaid.timeline],
  };
  await settle(2500);
  expect(screen.getByText('Payment failed: it is over the card’s limit.')).toBeTruthy();
});
