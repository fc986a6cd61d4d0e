import { api } from '@portal/contract';
import { fireEvent, screen } from 'expo-router/testing-library';
import { refuse, renderApp, server, setOnline, settle } from '@/testing/app';
import { davit, doctorMe, guardianMe, NOW, patientMe } from '@/testing/people';
import { secrets } from '@/testing/secure-store';

const pendingMe = { ...patientMe, person: null, deletionRequestedAt: NOW };
const button = (name: string) => screen.getByRole('button', { name });

async function press(name: string) {
  fireEvent.press(button(name));
  await settle();
}

test('deletion says when it happens, asks once more, and signs out', async () => {
  server.on(api.requestDeletion, pendingMe);
  await renderApp('/delete-account');
  expect(screen.getByText(/erased on 20 January 2027/)).toBeOnTheScreen();
  await press('Request data deletion');
  expect(server.calls(api.requestDeletion)).toHaveLength(0);
  await press('Delete my data');
  expect(server.calls(api.requestDeletion)).toHaveLength(1);
  expect(secrets.has('refresh-token')).toBe(false);
  expect(screen.queryByText('Future visits')).toBeNull();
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
