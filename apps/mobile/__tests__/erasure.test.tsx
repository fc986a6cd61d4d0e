import { api } from '@portal/contract';
import { fireEvent, screen } from 'expo-router/testing-library';
import { requestedErasure } from '@/components/patient/deletion/DeletionRequested';
import { refuse, renderApp, server, setOnline, settle, TIMEOUT } from '@/testing/app';
import { davit, doctorMe, guardianMe, NOW, patientMe } from '@/testing/people';
import { secrets } from '@/testing/secure-store';

const pendingMe = { ...patientMe, person: null, deletionRequestedAt: NOW };
const RECEIVED = 'Your deletion request was received';
const button = (name: string) => screen.getByRole('button', { name });

async function press(name: string) {
  fireEvent.press(button(name));
  await settle();
}

beforeEach(() => requestedErasure.set(null));

test('deletion says when it happens, asks once more, and signs out', async () => {
  server.on(api.requestDeletion, pendingMe);
  await renderApp('/delete-account');
  expect(screen.getByText(/erased on 20 January 2027/)).toBeOnTheScreen();
  await press('Request data deletion');
  expect(server.calls(api.requestDeletion)).toHaveLength(0);
  await press('Delete my data');
  expect(server.calls(api.requestDeletion)).toHaveLength(1);
  expect(secrets.has('refresh-token')).toBe(false);
  expect(screen).toHavePathname('/sign-in');
  expect(screen.getByText(RECEIVED)).toBeOnTheScreen();
  expect(screen.getByText(/erased on 20 January 2027/)).toBeOnTheScreen();
});

function endSignIn() {
  for (const endpoint of [api.getMe, api.refresh, api.requestDeletion]) {
    server.on(endpoint, refuse('unauthorized'));
  }
}

test.each([
  ['went through', true],
  ['did not', false],
])('a request whose reply is lost is told as it is when it %s', async (_, arrived) => {
  server.on(api.requestDeletion, () => (arrived && endSignIn(), TIMEOUT));
  await renderApp('/delete-account');
  await press('Request data deletion');
  await press('Delete my data');
  await settle(16_000);
  expect(screen.queryByText(RECEIVED) !== null).toBe(arrived);
  expect(screen.queryByText(/may have gone through/) !== null).toBe(!arrived);
});

test('a sign-in that had already ended confirms no request', async () => {
  await renderApp('/delete-account');
  await press('Request data deletion');
  endSignIn();
  await press('Delete my data');
  expect(screen).toHavePathname('/sign-in');
  expect(screen.queryByText(RECEIVED)).toBeNull();
});

test('a number’s new holder identifies without withdrawing the stranger’s request', async () => {
  await renderApp('/', { me: pendingMe });
  await press('This is not my account');
  fireEvent.changeText(screen.getByLabelText('National ID'), '5503850011');
  fireEvent.changeText(screen.getByLabelText('Date of birth'), '5.3.1985');
  server.on(api.identify, patientMe.person);
  server.on(api.getMe, patientMe);
  await press('Continue');
  expect(screen).toHavePathname('/');
  expect(server.calls(api.withdrawDeletion)).toEqual([]);
});

test('a request that fails says so, and keeps the user signed in', async () => {
  server.on(api.requestDeletion, refuse('busy'));
  await renderApp('/delete-account');
  await press('Request data deletion');
  await press('Delete my data');
  expect(screen.getByText(/The service is busy/)).toBeOnTheScreen();
  expect(secrets.has('refresh-token')).toBe(true);
});

test('a dependant’s visits that fail to load are not shown as none', async () => {
  server.on(api.listVisits, ({ query }: { query: { personId: string } }) =>
    query.personId === davit.id ? refuse('busy') : { items: [], next: null },
  );
  await renderApp('/delete-account', { me: guardianMe });
  expect(screen.getAllByText('No future visits.')).toHaveLength(1);
  expect(screen.getByText(/The service is busy/)).toBeOnTheScreen();
});

test('deletion cannot be asked for offline', async () => {
  await renderApp('/delete-account');
  await setOnline(false);
  expect(button('Request data deletion')).toBeDisabled();
});

test('an account awaiting erasure opens nothing else until the request is withdrawn', async () => {
  await renderApp('/bookings', { me: pendingMe });
  expect(screen).toHavePathname('/deletion-pending');
  expect(screen.getByText(/It happens on 20 January 2027/)).toBeOnTheScreen();
  server.on(api.getMe, patientMe);
  await press('Withdraw the request');
  expect(server.calls(api.withdrawDeletion)).toHaveLength(1);
  expect(screen).toHavePathname('/');
});

test('a doctor can ask too, and is told that booked visits stay', async () => {
  server.on(api.requestDeletion, { ...doctorMe, deletionRequestedAt: NOW });
  await renderApp('/doctor', { me: doctorMe });
  await press('Menu');
  await press('Request data deletion');
  expect(screen.getByText(/the visits booked with you/)).toBeOnTheScreen();
  await press('Request data deletion');
  await press('Delete my data');
  expect(server.calls(api.requestDeletion)).toHaveLength(1);
  expect(secrets.has('refresh-token')).toBe(false);
});
