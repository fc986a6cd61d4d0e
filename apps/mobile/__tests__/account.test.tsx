import { api, type Device } from '@portal/contract';
import { fireEvent, screen } from 'expo-router/testing-library';
import { DatePicker } from '@/components/ui/DatePicker';
import { live, refuse, renderApp, server, settle } from '@/testing/app';
import { anahit, davit, doctorMe, guardianMe, NOW, unidentifiedMe } from '@/testing/people';

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await settle();
}

const thisOne: Device = {
  id: 'device-phone',
  kind: 'android',
  current: true,
  identified: true,
  signedInAt: '2026-12-02T08:00:00.000Z',
};
const browser: Device = {
  ...thisOne,
  id: 'device-web',
  kind: 'browser',
  current: false,
  signedInAt: NOW,
};
const listDevices = (...items: Device[]) => server.on(api.listDevices, { items, next: null });

describe('devices', () => {
  test('Profile lists them, and signs one out after asking', async () => {
    listDevices({ ...browser, identified: false }, thisOne);
    await renderApp('/profile');
    await press('Devices');
    expect(screen.getByText(/Signed in 2 December 2026, 12:00/)).toBeOnTheScreen();
    expect(screen.getByText(/Has not confirmed your identity/)).toBeOnTheScreen();
    await press(/^Sign out: Browser/);
    expect(server.calls(api.signOutDevice)).toEqual([]);
    listDevices(thisOne);
    await press('Sign out');
    expect(server.calls(api.signOutDevice)).toMatchObject([{ params: { id: browser.id } }]);
    expect(screen.getByText('No other device is signed in.')).toBeOnTheScreen();
  });

  test('a failure to sign out the others is shown', async () => {
    listDevices(browser, thisOne);
    server.on(api.signOutOthers, refuse('busy'));
    await renderApp('/devices');
    await press('Sign out all other devices');
    await press('Sign out');
    expect(screen.getByText(/The service is busy/)).toBeOnTheScreen();
  });

  test('a doctor hears of a new sign-in at once, and reaches the list', async () => {
    listDevices(thisOne);
    await renderApp('/doctor', { me: doctorMe });
    expect(screen.queryByText(/Another device signed in/)).toBeNull();
    listDevices(browser, thisOne);
    await live.emit({ kind: 'me', id: doctorMe.id });
    expect(screen.getByText(/Another device signed in/)).toBeOnTheScreen();
    await press('Devices');
    expect(screen).toHavePathname('/doctor/devices');
  });
});

describe('Profile', () => {
  test('under a child’s profile it shows the child, and opens that child’s consents', async () => {
    await renderApp('/profile', { me: guardianMe });
    await press('Davit, 7', 'radio');
    expect(screen.getByText(davit.nationalId!)).toBeOnTheScreen();
    expect(screen.queryByText(anahit.nationalId!)).toBeNull();
    expect(screen.getByText(/Your account: Anahit Sargsyan/i)).toBeOnTheScreen();
    await press('Consents');
    expect(server.calls(api.listConsents).at(-1)?.query.personId).toBe(davit.id);
  });

  test('it offers no consents of someone for whom the user only books', async () => {
    const associations = [{ relation: 'other', person: davit } as const];
    await renderApp('/profile', { me: { ...guardianMe, associations } });
    await press('Davit, 7', 'radio');
    expect(screen.queryByRole('button', { name: 'Consents' })).toBeNull();
  });

  test('an unidentified user can change the language', async () => {
    await renderApp('/profile', { me: unidentifiedMe });
    await press(/^Language/);
    await press('Русский', 'radio');
    expect(screen.getByText('Выйти')).toBeOnTheScreen();
    await press('English', 'radio');
  });
});

describe('signing in', () => {
  test.each([
    [{ resendInSeconds: 30 }, /We sent six digits/],
    [refuse('code_too_soon'), /No new code was sent/],
  ])('the code screen says whether a code was sent (%#)', async (reply, sentence) => {
    server.on(api.sendCode, reply);
    await renderApp('/sign-in?phone=091234567', { me: null });
    await press('Continue');
    expect(screen.getByText(sentence)).toBeOnTheScreen();
  });

  test('the birth date’s calendar opens at an adult’s year', async () => {
    await renderApp('/identification', { me: unidentifiedMe });
    expect(screen.UNSAFE_getByType(DatePicker).props.day).toBe('1987-01-06');
  });
});
