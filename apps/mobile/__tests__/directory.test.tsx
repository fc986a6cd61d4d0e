import {
  after,
  api,
  EMPTY_SCOPE,
  USUAL_SCOPE,
  dayOf,
  HOUR_MS,
  IDEMPOTENCY_HEADER,
  type BookingTerms,
  type Slot,
} from '@portal/contract';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { live, refuse, renderApp, server, setOnline, settle, TIMEOUT } from '@/testing/app';
import { anahit, NOW } from '@/testing/people';

const facility = {
  id: 'facility-8',
  name: 'Polyclinic No. 8',
  city: 'Yerevan',
  address: '8 Example Street',
};
const doctor = {
  id: 'doctor-lilit',
  name: 'Dr Lilit Hakobyan',
  specialty: 'Family medicine',
  specialtyCode: '419772000',
  facilityId: facility.id,
  facility,
};

function slotIn(hours: number, details: Partial<Slot> = {}): Slot {
  return {
    id: `slot-${hours}`,
    providerId: doctor.id,
    start: after(NOW, hours * HOUR_MS).toISOString(),
    end: after(NOW, (hours + 0.5) * HOUR_MS).toISOString(),
    serviceType: 'primary',
    price: 0,
    free: true,
    ...details,
  };
}

const paid = { serviceType: 'consultation', price: 5000 } as const;
const pageOf = <Item,>(items: Item[]) => ({ items, next: null });
let slots: Slot[];
let terms: Partial<BookingTerms>;

beforeEach(() => {
  slots = [slotIn(29), slotIn(30)];
  terms = {};
  server.on(api.readPhysician, doctor);
  server.on(api.listSlots, () => pageOf(slots));
  server.on(api.readProvider, () => ({
    ...doctor,
    service: null,
    days: [...new Set(slots.map(({ start }) => dayOf(start)))],
  }));
  server.on(api.readBookingTerms, ({ query }) => {
    const slot = slots.find(({ id }) => id === query.slotId);
    if (!slot) return refuse('slot_taken');
    return {
      patient: { id: anahit.id, name: 'Anahit Sargsyan' },
      slot,
      service: null,
      doctor,
      facility,
      cancelUntil: after(slot.start, -2 * HOUR_MS).toISOString(),
      canCancel: true,
      payBy: slot.price ? after(slot.start, -HOUR_MS).toISOString() : null,
      mustPayNow: false,
      video: true,
      callNumber: '+37491234567',
      callTaker: { personId: anahit.id, name: 'Anahit Sargsyan', isPatient: true },
      callTakerOptions: [],
      access: { allowed: true, reason: 'visit', lastDay: '2027-01-08', ...USUAL_SCOPE },
      ...terms,
    };
  });
  server.on(api.bookVisit, { id: 'visit-1', serviceType: 'primary', invoiceId: null });
});

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

async function openSheet(url = '/physician') {
  await renderApp(url);
  await settle();
  await press('15:00');
}

const bookings = () => server.calls(api.bookVisit);

test('check 3: a slot and Confirm book the physician, and lead to the chat', async () => {
  await openSheet();
  expect(screen.getByText('Anahit Sargsyan')).toBeOnTheScreen();
  expect(screen.getByText('In person at Polyclinic No. 8')).toBeOnTheScreen();
  // On the doctor's page, and in the sheet.
  expect(screen.getAllByText('8 Example Street, Yerevan')).toHaveLength(2);
  await press('Confirm');

  expect(bookings()).toMatchObject([
    { body: { slotId: 'slot-29', personId: anahit.id, priceAmd: 0 } },
  ]);
  expect(screen).toHavePathname('/visits/visit-1/complaint');
});

test('check 4: a live update leaves the sheet open, and a taken slot gives way to the others', async () => {
  await openSheet();
  slots = slots.slice(1);
  server.on(api.bookVisit, () => refuse('slot_taken'));
  await live.emit({ kind: 'visit', id: 'another' });
  await press('Confirm');

  expect(screen.getByText('Slot no longer available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '15:00' })).toBeNull();
  await press('Tomorrow 16:00');
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

test('check 5: the fourth booking is explained, with a way to the three visits', async () => {
  server.on(api.bookVisit, () => refuse('visit_limit'));
  await openSheet();
  await press('Confirm');

  expect(screen.getByText(/at most 3 future visits/)).toBeOnTheScreen();
  await press('See booked visits');
  expect(screen).toHavePathname('/bookings');
});

test('"See booked visits" shows the upcoming ones, whatever Bookings showed last', async () => {
  terms = { atVisitLimit: true };
  await renderApp('/bookings');
  fireEvent.press(screen.getByRole('radio', { name: 'Past' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Cancelled' }));
  act(() => router.push('/physician'));
  await settle();
  await press('15:00');
  await press('See booked visits');
  expect(screen.getByRole('radio', { name: 'Upcoming' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

test('a second try after a timeout carries the same key', async () => {
  server.on(api.bookVisit, () => TIMEOUT);
  await openSheet();
  await press('Confirm');
  await settle(16_000);
  expect(screen.getByText(/will not be booked twice/)).toBeOnTheScreen();
  await press('Confirm');
  await settle(16_000);

  const keys = bookings().map(({ headers }) => headers[IDEMPOTENCY_HEADER]);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('a changed price is shown, and only then sent', async () => {
  slots = [slotIn(29, paid)];
  await openSheet('/providers/doctor-lilit?serviceType=consultation');
  slots = [slotIn(29, { ...paid, price: 6000 })];
  server.on(api.bookVisit, () => refuse('price_changed'));
  await press('Confirm');
  expect(screen.getByText(/price has changed/)).toBeOnTheScreen();

  server.on(api.bookVisit, { id: 'visit-1', serviceType: 'consultation', invoiceId: 'invoice-1' });
  await press('Confirm');
  expect(bookings()).toMatchObject([{ body: { priceAmd: 5000 } }, { body: { priceAmd: 6000 } }]);
  expect(screen).toHavePathnameWithParams('/invoices/invoice-1?then=complaint');
});

test('allowing access goes with the booking, and is not sent on its own', async () => {
  terms = { access: { allowed: false, reason: 'revoked', lastDay: null, ...EMPTY_SCOPE } };
  await openSheet();
  await press('Change: The record and the complaint stay hidden');
  await press('Allow');
  await press('Confirm');

  expect(bookings()).toMatchObject([{ body: { sharing: USUAL_SCOPE } }]);
  expect(server.calls(api.shareVisit)).toEqual([]);
});

test('looking at the parts and changing nothing sends no sharing', async () => {
  await openSheet();
  await press('Change: The doctor sees the record');
  await press('Save');
  await press('Confirm');
  expect(bookings()[0]?.body).not.toHaveProperty('sharing');
});

test('a part that was switched off stays off after a look at Private entries', async () => {
  await openSheet();
  await press('Change: The doctor sees the record');
  fireEvent.press(screen.getByRole('switch', { name: /^Recent visits/ }));
  await press('Choose what is private');
  expect(screen).toHavePathname('/consents/private');
  await press('Back');
  await press('Save');
  await press('Confirm');
  expect(bookings()).toMatchObject([
    { body: { sharing: { parts: ['allergies', 'diagnoses', 'complaint'] } } },
  ]);
});

const own = { personId: anahit.id, name: 'Anahit Sargsyan', isPatient: true };
const guardian = { personId: 'person-armen', name: 'Armen Sargsyan', isPatient: false };

test('the call can be given to a guardian at Confirm, and without a relay it is by phone', async () => {
  slots = [slotIn(29, paid)];
  terms = { video: false, callTakerOptions: [own, guardian] };
  await openSheet('/providers/doctor-lilit?serviceType=consultation');
  expect(screen.getByText('By phone')).toBeOnTheScreen();
  await press('Change: Anahit Sargsyan takes the call');
  fireEvent.press(screen.getByRole('radio', { name: guardian.name }));
  await press('Confirm');
  expect(bookings()).toMatchObject([{ body: { callTakerId: guardian.personId } }]);
});

test('after a try with no answer no choice can be changed, since the visit may be booked', async () => {
  slots = [slotIn(29, paid)];
  terms = { callTakerOptions: [own, guardian] };
  await openSheet('/providers/doctor-lilit?serviceType=consultation');
  await press('Change: Anahit Sargsyan takes the call');
  server.on(api.bookVisit, TIMEOUT);
  await press('Confirm');
  await settle(30_000);
  expect(screen.getByText(/could not tell whether this went through/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Change/ })).toBeNull();
  expect(screen.queryByRole('radio', { name: guardian.name })).toBeNull();
  expect(screen.getByText('Anahit Sargsyan takes the call')).toBeOnTheScreen();
});

test('the limit of three is told before Confirm', async () => {
  terms = { atVisitLimit: true };
  await openSheet();
  expect(screen.getByText('See booked visits')).toBeOnTheScreen();
  expect(screen.getByText(/at most 3 future visits/)).toBeOnTheScreen();
  expect(bookings()).toEqual([]);
});

test('a slot within the hour says that it must be paid now and cannot be cancelled', async () => {
  slots = [slotIn(29, paid)];
  terms = { canCancel: false, mustPayNow: true };
  await openSheet('/providers/doctor-lilit?serviceType=consultation');

  expect(screen.getByText(/must be paid now, and cannot be cancelled/)).toBeOnTheScreen();
  expect(screen.queryByText(/full refund/)).toBeNull();
});

test('Confirm is disabled without a connection', async () => {
  await openSheet();
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('a person without a physician is told how to enrol', async () => {
  server.on(api.readPhysician, () => null);
  await renderApp('/physician');
  expect(
    screen.getByText('No enrolled physician — contact a primary care clinic to enrol.'),
  ).toBeOnTheScreen();
});

test('a provider’s card offers the first time, and the first that can be cancelled', async () => {
  const first = [0.5, 1, 1.5].map((hours) => slotIn(hours, paid));
  const provider = {
    ...doctor,
    ...paid,
    service: null,
    slots: first,
    firstCancellable: slotIn(3, paid),
    languages: [],
  };
  server.on(api.listProviders, pageOf([provider]));
  await renderApp('/providers?serviceType=consultation');

  expect(screen.getByText('Today 10:30')).toBeOnTheScreen();
  expect(screen.getByText('Today 13:00')).toBeOnTheScreen();
  expect(screen.queryByText('Today 11:00')).toBeNull();
});

test('a failed load of providers is not shown as no free times', async () => {
  server.on(api.listProviders, () => refuse('internal'));
  await renderApp('/providers?serviceType=lab');

  expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.queryByText('No free times right now')).toBeNull();
});
