import { api } from '@portal/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { checkedOrigin } from '@/lib/api-address';
import { cacheStorage } from '@/lib/cache-storage';
import { callSignedIn } from '@/lib/sign-in';
import { persistence, STORED_NAME } from '@/store/persistence';
import {
  live,
  refuse,
  renderApp,
  restartApp,
  server,
  setOnline,
  settle,
  TIMEOUT,
} from '@/testing/app';
import {
  anahit,
  davit,
  doctorMe,
  guardianMe,
  NOW,
  patientMe,
  unidentifiedMe,
} from '@/testing/people';
import { secrets } from '@/testing/secure-store';

const stored = async () => (await cacheStorage.getItem(STORED_NAME)) ?? '';
const tokens = (accessToken, user = patientMe) => ({
  accessToken,
  refreshToken: `next-${accessToken}`,
  user,
});
const meChanged = () => live.emit({ kind: 'me', id: patientMe.id });

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

async function askForCode(me = patientMe) {
  server.on(api.sendCode, { resendInSeconds: 30 });
  server.on(api.verifyCode, tokens('first', me));
  server.on(api.getMe, me);
  await type('Phone number', '091 23-45-67');
  await press('Continue');
}

describe('the guard', () => {
  test.each([
    ['a first launch', null, '/intro'],
    ['a doctor', doctorMe, '/doctor'],
    [
      'an account awaiting deletion',
      { ...patientMe, deletionRequestedAt: NOW },
      '/deletion-pending',
    ],
  ])('keeps %s out of the patient’s screens', async (_who, me, path) => {
    await renderApp('/bookings', { me });
    expect(screen).toHavePathname(path);
    expect(server.calls(api.listVisits).filter(({ query }) => query.personId)).toEqual([]);
  });

  test('check 1: Unidentified user can only see personal data', async () => {
    await renderApp('/profile', { me: unidentifiedMe });
    expect(screen.getByText('+374 91 234567')).toBeOnTheScreen();
    expect(screen.queryByText('Request data deletion')).toBeNull();
    await press('Bookings', 'tab');
    expect(screen).toHavePathname('/identification');
    expect(server.calls(api.listVisits)).toEqual([]);
  });

  test('a release build refuses a cleartext API', () => {
    expect(() => checkedOrigin('http://192.168.1.5:3000', false)).toThrow('https');
    expect(checkedOrigin('http://192.168.1.5:3000/', true)).toBe('http://192.168.1.5:3000');
  });
});

describe('signing in', () => {
  test.each(['004217', '004 217', 'Your code is 004217. It lasts 5 minutes.'])(
    'takes the code from "%s"',
    async (text) => {
      await renderApp('/sign-in', { me: null });
      await askForCode();
      await type('Six-digit code', text);
      expect(server.calls(api.verifyCode).map(({ body }) => body)).toEqual([
        { phone: '+37491234567', code: '004217', cookie: false, deviceKind: Platform.OS },
      ]);
      expect(screen).toHavePathname('/');
    },
  );

  test('says that a code is wrong, and offers a new one after the wait', async () => {
    await renderApp('/sign-in', { me: null });
    await askForCode();
    server.on(api.verifyCode, refuse('code_wrong'));
    await type('Six-digit code', '111111');
    expect(screen.getByText(/That code is not right/)).toBeOnTheScreen();
    expect(screen.queryByText('Send a new code')).toBeNull();
    await settle(31_000);
    await press('Send a new code');
    expect(server.calls(api.sendCode)).toHaveLength(2);
  });

  test('a link for someone else offers to switch', async () => {
    await renderApp('/sign-in?phone=093000111');
    await press('Sign out and continue');
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('+374 93 000111');
  });
});

describe('identification', () => {
  async function identify(birthDate) {
    await type('National ID', '55 0385-0011');
    await type('Date of birth', birthDate);
    await press('Continue');
  }

  test('sends a birth date as typed, and refuses one that is not past', async () => {
    await renderApp('/', { me: unidentifiedMe });
    await identify('6.1.2027');
    expect(screen.getByText('The date of birth must be in the past.')).toBeOnTheScreen();
    server.on(api.identify, anahit);
    server.on(api.getMe, patientMe);
    await identify('29/2/1948');
    expect(server.calls(api.identify).map(({ body }) => body)).toEqual([
      { nationalId: '5503850011', birthDate: '1948-02-29' },
    ]);
    expect(screen).toHavePathname('/');
  });

  test('Enter sends the form from its last field, and not from the first', async () => {
    await renderApp('/', { me: unidentifiedMe });
    await type('National ID', '5503850011');
    fireEvent(screen.getByLabelText('National ID'), 'submitEditing');
    expect(screen.queryByRole('alert')).toBeNull();
    await type('Date of birth', '05031985');
    fireEvent(screen.getByLabelText('Date of birth'), 'submitEditing');
    await settle();
    expect(server.calls(api.identify)).toHaveLength(1);
  });

  test('check 2: Wrong identification details are rejected and eventually locked', async () => {
    await renderApp('/', { me: unidentifiedMe });
    const lockedUntil = '2027-01-06T06:30:00.000Z';
    const shownAfter = async (refusal) => {
      server.on(api.identify, refusal);
      await identify('06.03.1985');
      return [/Details do not match/, /locked until 10:30/].map(
        (text) => screen.queryByText(text) !== null,
      );
    };
    expect(await shownAfter(refuse('identity_mismatch'))).toEqual([true, false]);
    expect(
      await shownAfter(refuse('identification_locked', { lockedUntil, mismatch: true })),
    ).toEqual([true, true]);
    expect(await shownAfter(refuse('identification_locked', { lockedUntil }))).toEqual([
      false,
      true,
    ]);
  });
});

describe('tokens', () => {
  function expireToken(refreshReply) {
    server.on(api.refresh, refreshReply);
    server.on(api.getMe, ({ headers }) =>
      headers.authorization === 'Bearer new' ? patientMe : refuse('unauthorized'),
    );
  }

  test('five calls that get 401 together share one refresh', async () => {
    await renderApp('/profile');
    const before = server.calls(api.refresh).length;
    expireToken(tokens('new'));
    const replies = await act(() =>
      Promise.all([1, 2, 3, 4, 5].map(() => callSignedIn(api.getMe, {}))),
    );
    await settle();
    expect(replies).toEqual(Array(5).fill(patientMe));
    expect(server.calls(api.refresh)).toHaveLength(before + 1);
    expect(secrets.get('refresh-token')).toBe('next-new');
  });

  test('a refresh that times out does not sign out, and a refused one does', async () => {
    await renderApp('/profile');
    expireToken(TIMEOUT);
    await meChanged();
    await settle(16_000);
    expect(screen).toHavePathname('/profile');
    expireToken(refuse('unauthorized'));
    await meChanged();
    await settle(16_000);
    expect(screen).toHavePathname('/sign-in');
    expect(await stored()).not.toContain('Anahit');
  });
});

test('a sign-out made offline reaches the server later, and is not undone by a restart', async () => {
  await renderApp('/profile');
  await setOnline(false);
  await press('Sign out');
  await restartApp('/profile');
  expect(screen).toHavePathname('/sign-in');
  await setOnline(true);
  expect(server.calls(api.signOut).map(({ body }) => body)).toEqual([{ refreshToken: 'refresh' }]);
  expect([...secrets.values()]).not.toContain('refresh');
});

describe('the cache', () => {
  test('outlasts an outage in which associations cannot be confirmed', async () => {
    await renderApp('/profile', { me: guardianMe });
    server.on(api.getMe, { ...patientMe, associationsUnavailable: true });
    server.on(api.listVisits, refuse('ehealth_unavailable'));
    await meChanged();
    expect(screen.getByText('Davit Sargsyan')).toBeOnTheScreen();
    expect(await stored()).toContain(`"personId\\":\\"${davit.id}`);
  });

  test('with nothing saved, such an outage is not shown as having nobody', async () => {
    await renderApp('/profile', { me: { ...patientMe, associationsUnavailable: true } });
    expect(screen.getByText(/national health system is not answering/)).toBeOnTheScreen();
    expect(screen.queryByText(/links nobody to you/)).toBeNull();
  });

  test('holds none of a doctor’s replies, even one marked to be kept', async () => {
    const replies = { visit: { data: { patient: { name: 'Anahit Sargsyan' } } } };
    const storedFor = (me) =>
      persistence.transforms[0].in(replies, 'savedReplies', { account: { me } });
    expect([storedFor(doctorMe), storedFor(patientMe)]).toEqual([{}, replies]);
  });

  test('is encrypted, and opens the app without a connection', async () => {
    await renderApp('/profile');
    expect(await stored()).toContain('Anahit');
    expect(atob(await AsyncStorage.getItem(STORED_NAME))).not.toContain('Anahit');
    await setOnline(false);
    await restartApp('/profile');
    expect(screen.getByText('Anahit Sargsyan')).toBeOnTheScreen();
    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  });

  test('paints before any reply', async () => {
    await renderApp('/profile');
    server.on(api.refresh, TIMEOUT);
    await restartApp('/profile');
    expect(screen.getByText('Anahit Sargsyan')).toBeOnTheScreen();
  });

  test('forgets a person whose association has ended', async () => {
    await renderApp('/profile', { me: guardianMe });
    expect(server.calls(api.listVisits).map(({ query }) => query.personId)).toContain(davit.id);
    server.on(api.getMe, patientMe);
    await meChanged();
    expect(await stored()).toContain(anahit.id);
    expect(await stored()).not.toContain(davit.id);
  });

  test('keeps nothing of someone who signed out with a request in flight', async () => {
    await renderApp('/profile');
    let answer;
    server.on(api.getMe, () => new Promise((resolve) => (answer = resolve)));
    await meChanged();
    const oldKey = secrets.get('cache-key');
    await press('Sign out');
    expect(live.isOpen()).toBe(false);
    expect(secrets.has('refresh-token')).toBe(false);
    expect(server.calls(api.signOut)).toHaveLength(1);

    const person = { ...anahit, id: 'person-mari', firstName: 'Mari' };
    await askForCode({ ...patientMe, id: 'user-mari', personId: person.id, person });
    await type('Six-digit code', '004217');
    answer(patientMe);
    await press('Profile', 'tab');
    expect(screen.getByText('Mari Sargsyan')).toBeOnTheScreen();
    expect(screen.queryByText(/Anahit/)).toBeNull();
    expect(await stored()).not.toMatch(/anahit/i);
    expect(secrets.get('cache-key')).not.toBe(oldKey);
  });
});

describe('staying fresh', () => {
  test('a change announced during a fetch is fetched too', async () => {
    await renderApp('/profile');
    let answer;
    server.on(api.getMe, () => new Promise((resolve) => (answer = resolve)));
    await meChanged();
    server.on(api.getMe, guardianMe);
    await meChanged();
    answer(patientMe);
    await settle();
    expect(screen.getByText('Davit Sargsyan')).toBeOnTheScreen();
  });

  test('polls while there is no socket', async () => {
    await renderApp('/profile');
    await live.drop();
    server.on(api.getMe, guardianMe);
    await settle(11_000);
    expect(screen.getByText('Davit Sargsyan')).toBeOnTheScreen();
  });

  test('a write fails at once when offline', async () => {
    await renderApp('/sign-in', { me: null });
    await setOnline(false);
    server.reachable = true;
    await askForCode();
    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(server.calls(api.sendCode)).toEqual([]);
  });
});
