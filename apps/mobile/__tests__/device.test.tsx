import { api } from '@portal/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { cacheStorage } from '@/lib/cache-storage';
import { STORED_NAME } from '@/store/persistence';
import { live, refuse, renderApp, restartApp, server, setOnline, settle } from '@/testing/app';
import { anahit, davit, guardianMe, patientMe } from '@/testing/people';
import { phone } from '@/testing/phone-notifications';
import { keystore, secrets } from '@/testing/secure-store';
import { consultation } from '@/testing/visits';

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

const quietErrors = () => jest.spyOn(console, 'error').mockImplementation(() => undefined);
afterEach(() => jest.restoreAllMocks());

describe('secure storage', () => {
  async function restartOffline(failures: number) {
    await renderApp('/profile');
    await setOnline(false);
    keystore.failures = failures;
    await restartApp('/profile');
    await settle(3000);
  }

  test('a Keystore error at launch is retried unseen', async () => {
    await restartOffline(2);
    expect(screen.getByText('Anahit Sargsyan')).toBeOnTheScreen();
  });

  test('one that lasts loses neither the sign-in nor the cache', async () => {
    quietErrors();
    await restartOffline(Infinity);
    expect(screen.getByText('The app ran into a problem')).toBeOnTheScreen();
    keystore.failures = 0;
    await press('Retry');
    expect(screen.getAllByText(/Anahit/)[0]).toBeOnTheScreen();
  });

  test('secrets that stay unreadable can be given up', async () => {
    quietErrors();
    await restartOffline(Infinity);
    keystore.failures = 0;
    await press('Sign out and start afresh');
    await press('Confirm');
    expect(screen).toHavePathname('/sign-in');
    expect(secrets.has('refresh-token')).toBe(false);
  });

  test('an error while a token is renewed signs nobody out', async () => {
    await renderApp('/profile');
    server.on(api.refresh, { accessToken: 'new', refreshToken: 'next', user: patientMe });
    server.on(api.getMe, ({ headers }) =>
      headers.authorization === 'Bearer new' ? patientMe : refuse('unauthorized'),
    );
    keystore.failures = 2;
    await live.emit({ kind: 'me', id: patientMe.id });
    await settle(3000);
    expect(screen).toHavePathname('/profile');
    expect(secrets.get('refresh-token')).toBe('next');
  });

  test('a reinstall does not resume the account whose token the Keychain kept', async () => {
    await renderApp('/profile');
    await settle();
    await AsyncStorage.clear();
    await restartApp('/profile');
    expect(screen).toHavePathname('/intro');
    expect(server.calls(api.signOut)).toMatchObject([{ body: { refreshToken: 'refresh' } }]);
  });
});

test('a render error shows a way on, and not the error', async () => {
  quietErrors();
  server.on(api.readVisit, { ...consultation, doctor: null });
  await renderApp('/');
  act(() => router.push('/visits/visit-1'));
  await settle();
  expect(screen.getByText('The app ran into a problem')).toBeOnTheScreen();
  expect(screen.queryByText(/null/)).toBeNull();
  await press('Retry');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test.each([
  [33, '2027-01-07T10:00:00.000Z'],
  [34, Platform.OS === 'android' ? '2027-01-07T09:00:00.000Z' : '2027-01-07T10:00:00.000Z'],
])('on system version %i, the last reminder is set for %s', async (version, alarm) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const visit = { ...consultation, reminders: ['2027-01-07T10:00:00.000Z'] };
  server.on(api.listVisits, { items: [visit], next: null });
  await renderApp('/');
  await settle();
  const alarms = phone.scheduled.map(({ trigger }) => trigger.date.getTime());
  expect(alarms).toEqual([expect.closeTo(Date.parse(alarm), -4)]);
});

describe('offline over a child’s 18th birthday', () => {
  async function goOfflineTheDayBefore(relation) {
    const person = { ...davit, birthDate: '2009-01-07' };
    server.on(api.getCertificate, ({ query }) => ({
      personId: query.personId,
      doses: [],
      certId: 'certificate',
      qrPayload: `HC1:${query.personId}`,
      demo: false,
    }));
    await renderApp('/records', { me: { ...guardianMe, associations: [{ relation, person }] } });
    await press(/Davit/, 'radio');
    await setOnline(false);
    expect(await cacheStorage.getItem(STORED_NAME)).toContain(`HC1:${davit.id}`);
    jest.setSystemTime(new Date('2027-01-06T20:00:01Z'));
  }

  test.each([
    ['left open', () => settle(31_000)],
    ['started again', () => restartApp('/records')],
  ])('an app that is %s drops the child, and keeps the parent’s own', async (_how, pass) => {
    await goOfflineTheDayBefore('child');
    await pass();
    await settle();
    expect(screen.queryByText(/Davit/)).toBeNull();
    expect(screen.getByLabelText(/QR/)).toBeOnTheScreen();
    const stored = await cacheStorage.getItem(STORED_NAME);
    expect(stored).toContain(`HC1:${anahit.id}`);
    expect(stored).not.toContain(davit.id);
  });

  test('a ward stays', async () => {
    await goOfflineTheDayBefore('ward');
    await settle(31_000);
    expect(screen.getByRole('radio', { name: 'Davit, 18' })).toBeChecked();
  });
});
