import { api, type VisitDetail } from '@portal/contract';
import { fireEvent, screen } from 'expo-router/testing-library';
import { live, refuse, renderApp, restartApp, server, setOnline, settle } from '@/testing/app';
import { doctorMe } from '@/testing/people';
import { consultation } from '@/testing/visits';

// Nothing is laid out here, so the list is given the sizes that it would measure on a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(120),
  };
});

const button = (name: string | RegExp) => screen.getByRole('button', { name });

async function press(name: string | RegExp, role: 'button' | 'radio' = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

function priced(status: 'paid' | 'unpaid'): VisitDetail {
  const invoice = { id: 'invoice-1', status, refund: null, voidedAt: null };
  return { ...consultation, priceAmd: 5000, invoiceId: invoice.id, invoice };
}

describe('a patient’s visit', () => {
  test('check 6: Cancellation closes 2 hours before the visit', async () => {
    server.on(api.readVisit, {
      ...consultation,
      start: '2027-01-06T07:30:00.000Z',
      canCancel: false,
    });
    await renderApp('/visits/visit-1');
    expect(button('Cancel visit')).toBeDisabled();
    expect(button('Move')).toBeDisabled();
    expect(screen.getByText(/until 2 hours before it starts/)).toBeOnTheScreen();
  });

  test('an address that names its city is not given the city again', async () => {
    const facility = {
      ...consultation.facility,
      address: '8 Apricot Street, Yerevan',
      city: 'Yerevan',
    };
    server.on(api.readVisit, { ...consultation, serviceType: 'primary', facility });
    await renderApp('/visits/visit-1');
    expect(screen.getByText('8 Apricot Street, Yerevan')).toBeOnTheScreen();
  });

  test('states the refund before cancelling, and shows a refusal', async () => {
    server.on(api.readVisit, priced('paid'));
    server.on(api.cancelVisit, () => refuse('cancel_closed'));
    await renderApp('/visits/visit-1');
    await press('Cancel visit');
    expect(screen.getByText(/5,000.AMD goes back in full/)).toBeOnTheScreen();
    expect(server.calls(api.cancelVisit)).toHaveLength(0);
    await press('Yes, cancel it');
    expect(screen.getByText(/can be cancelled until 2 hours/)).toBeOnTheScreen();
  });

  test('an open Cancel sheet stops promising a refund at the deadline', async () => {
    server.on(api.readVisit, { ...priced('paid'), cancelUntil: '2027-01-06T06:00:05.000Z' });
    await renderApp('/visits/visit-1');
    await press('Cancel visit');
    expect(screen.getByText(/goes back in full/)).toBeOnTheScreen();
    await settle(6000);
    expect(screen.queryByText(/goes back in full/)).toBeNull();
    expect(button('Yes, cancel it')).toBeDisabled();
  });

  test('shows the block, and lifts it when the server says so', async () => {
    server.on(api.readVisit, { ...priced('unpaid'), blocked: true, payBy: consultation.createdAt });
    await renderApp('/visits/visit-1');
    expect(screen.getByText('Blocked until paid')).toBeOnTheScreen();
    expect(button(/^Pay 5,000/)).toBeEnabled();
    server.on(api.readVisit, priced('paid'));
    await live.emit({ kind: 'visit', id: 'visit-1' });
    expect(screen.queryByText('Blocked until paid')).toBeNull();
  });

  test('opens offline after a restart, though only Home was ever opened', async () => {
    server.on(api.listVisits, { items: [consultation], next: null });
    await renderApp('/');
    await setOnline(false);
    await restartApp('/visits/visit-1');
    expect(screen.getByText('Aram Petrosyan')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Updated/)).not.toHaveLength(0);
    expect(button('Cancel visit')).toBeDisabled();
  });
});

describe('Bookings', () => {
  const bloodTest = { ...priced('paid'), id: 'visit-2', serviceType: 'lab', status: 'completed' };

  function listVisits(lists: Record<string, unknown[]>) {
    server.on(api.listVisits, ({ query }) => ({ items: lists[query.when] ?? [], next: null }));
  }

  test('does not say "No visits yet." to someone with past visits, which show place and price', async () => {
    listVisits({ past: [bloodTest] });
    await renderApp('/bookings');
    expect(screen.getByText('No upcoming visits.')).toBeOnTheScreen();
    await press('Past', 'radio');
    expect(button(/Heart Centre/)).toHaveTextContent(/5,000.AMD/);
  });

  test('filters by status offline, and a paid visit shows its price', async () => {
    listVisits({ past: [bloodTest, { ...consultation, status: 'cancelled' }] });
    await renderApp('/bookings');
    await setOnline(false);
    await press('Past', 'radio');
    await press('No-show', 'radio');
    expect(screen.getByText('No visits with this status')).toBeOnTheScreen();
    await press('Completed', 'radio');
    await press(/Aram Petrosyan/);
    expect(screen.getByText(/^Price: 5,000/)).toBeOnTheScreen();
  });

  test('has the empty state, and asks the server for each filter', async () => {
    await renderApp('/bookings');
    expect(screen.getByText('No visits yet.')).toBeOnTheScreen();
    await press('Past', 'radio');
    await press('Completed', 'radio');
    expect(server.calls(api.listVisits).at(-1)?.query).toMatchObject({
      when: 'past',
      status: 'completed',
    });
    expect(screen.getByText('No visits with this status')).toBeOnTheScreen();
  });

  test('does not show a failed load as an empty list', async () => {
    server.on(api.listVisits, () => refuse('internal'));
    await renderApp('/bookings');
    expect(button('Retry')).toBeOnTheScreen();
    expect(screen.queryByText('No visits yet.')).toBeNull();
  });

  test('mounts under 60 rows of 2,000', async () => {
    const items = Array.from({ length: 2000 }, (_, n) => ({ ...consultation, id: `visit-${n}` }));
    server.on(api.listVisits, { items, next: null });
    await renderApp('/bookings');
    expect(screen.getAllByText(/Aram Petrosyan/).length).toBeLessThan(60);
  });
});

describe('the doctor', () => {
  const doctorActions = {
    canCall: true,
    canComplete: false,
    completeFrom: '2027-01-07T10:45:00.000Z',
    completionDoubt: 'not_started',
    canMarkNoShow: false,
    noShowRefusal: 'too_early',
    noShowFrom: consultation.start,
  };

  test('is led from an empty day to the next visit', async () => {
    const days = [{ day: '2027-01-07', booked: 1, completed: 0 }];
    server.on(api.readDoctorDays, { today: '2027-01-06', days, nextVisit: consultation });
    server.on(api.listVisits, ({ query }) => ({
      items: query.day === '2027-01-07' ? [consultation] : [],
      next: null,
    }));
    await renderApp('/doctor', { me: doctorMe });
    await press(/^Next visit: tomorrow, 15:00/);
    expect(screen.getByText('Anahit Sargsyan, 41')).toBeOnTheScreen();
  });

  test.each([
    { at: '00:05', start: '2027-01-06T20:05:00.000Z', buttons: 1 },
    { at: '09:00', start: '2027-01-07T05:00:00.000Z', buttons: 0 },
  ])('at 23:50 has $buttons Running late for a visit at $at', async ({ start, buttons }) => {
    jest.setSystemTime(new Date('2027-01-06T19:50:00.000Z'));
    const end = new Date(Date.parse(start) + 30 * 60_000).toISOString();
    const visit = { ...consultation, start, expectedStart: start, end };
    server.on(api.listVisits, ({ query }) => ({ items: query.day ? [] : [visit], next: null }));
    await renderApp('/doctor', { me: doctorMe });
    expect(screen.queryAllByRole('button', { name: 'Running late' })).toHaveLength(buttons);
  });

  test('is not shown an empty week when the days could not be counted', async () => {
    server.on(api.readDoctorDays, refuse('internal'));
    await renderApp('/doctor', { me: doctorMe });
    expect(screen.getByRole('radio', { name: /Thursday/ })).toBeOnTheScreen();
    expect(screen.queryAllByText('–')).toEqual([]);
  });

  test('is told from when each button works, and confirms a no-show', async () => {
    server.on(api.readVisit, { ...consultation, doctorActions });
    server.on(api.markNoShow, { ...consultation, status: 'no_show' });
    await renderApp('/doctor/visits/visit-1', { me: doctorMe });
    expect(button('Completed')).toBeDisabled();
    expect(screen.getByText(/from tomorrow, 14:45.*No-show from 15:00/)).toBeOnTheScreen();

    server.on(api.readVisit, {
      ...consultation,
      doctorActions: { ...doctorActions, canComplete: true, canMarkNoShow: true },
    });
    await settle(30_000);
    await press('No-show');
    expect(server.calls(api.markNoShow)).toHaveLength(0);
    await press('Mark no-show');
    expect(server.calls(api.markNoShow)).toHaveLength(1);
  });
});
