import { after, api, type Notification, type Visit } from '@portal/contract';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { act, fireEvent, render, screen } from 'expo-router/testing-library';
import { Linking, Modal } from 'react-native';
import { Text, useRich } from '@/components/ui';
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
import { anahit, davit, guardianMe, NOW } from '@/testing/people';
import { phone } from '@/testing/phone-notifications';
import { consultation } from '@/testing/visits';

// What a development or store build reports, which expo-linking needs to read a target.
Constants.executionEnvironment = ExecutionEnvironment.Bare;

const ownVisit = { ...consultation, reminders: ['2027-01-06T11:00:00Z', '2027-01-07T10:00:00Z'] };
const childVisit = {
  ...consultation,
  id: 'visit-davit',
  personId: davit.id,
  start: '2027-01-06T12:00:00.000Z',
  doctor: { ...consultation.doctor, name: 'Dr Gor Melikyan' },
  reminders: ['2027-01-05T12:00:00Z', '2027-01-06T11:00:00Z'],
};
const notice: Notification = {
  id: 'notice-1',
  userId: guardianMe.id,
  personId: davit.id,
  kind: 'reminder',
  title: 'Davit has a visit today',
  body: 'It starts at 16:00.',
  targetRoute: '/visits/visit-davit',
  read: false,
  createdAt: NOW,
};
let visits: Visit[];
let notices: Notification[];

beforeEach(() => {
  visits = [ownVisit, childVisit];
  notices = [notice];
  Object.assign(phone, { allows: true, timesAsked: 1, scheduled: [] });
  server.on(api.readPhysician, ({ params }) => ({
    ...consultation.doctor,
    facility: consultation.facility,
    name: params.id === davit.id ? 'Dr Mariam Avetisyan' : 'Dr Lilit Hakobyan',
  }));
  server.on(api.listVisits, ({ query }) => ({
    items: visits.filter(({ personId }) => personId === query.personId),
    next: null,
  }));
  server.on(api.readVisit, ({ params }) => visits.find(({ id }) => id === params.id));
  server.on(api.listNotifications, () => ({ items: notices, next: null }));
  server.on(api.countUnread, () => ({ count: notices.filter(({ read }) => !read).length }));
  server.on(api.markRead, ({ params }) => {
    notices = notices.map((it) => (it.id === params.id ? { ...it, read: true } : it));
  });
});

async function press(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

const open = (url = '/') => renderApp(url, { me: guardianMe });

describe('Home', () => {
  test('check 12: switching to the child shows the child’s physician and visits', async () => {
    await open();
    expect(screen.getByText('Dr Lilit Hakobyan')).toBeOnTheScreen();
    expect(screen.getByText(/Aram Petrosyan/)).toBeOnTheScreen();

    await press('radio', 'Davit, 7');
    expect(screen.getByText('Dr Mariam Avetisyan')).toBeOnTheScreen();
    expect(screen.getByText(/Dr Gor Melikyan/)).toBeOnTheScreen();
    expect(screen.queryByText(/Lilit Hakobyan|Aram Petrosyan/)).toBeNull();

    await press('tab', 'Bookings');
    expect(screen.getByText(/Dr Gor Melikyan/)).toBeOnTheScreen();
    expect(screen.queryByText(/Aram Petrosyan/)).toBeNull();
  });

  test('paints from what was saved, before any reply', async () => {
    await open();
    await settle(3000);
    for (const endpoint of Object.values(api)) server.on(endpoint, () => TIMEOUT);
    await restartApp();

    expect(screen.getByText('Dr Lilit Hakobyan')).toBeOnTheScreen();
    expect(screen.getByText(/Aram Petrosyan/)).toBeOnTheScreen();
    await settle(60_000);
  });
});

describe('the inbox', () => {
  test('a tap marks the notice read, and opens its target under its person’s profile', async () => {
    await open();
    await press('tab', /^Notifications.*1/);
    await press('button', /Davit has a visit today/);
    expect(screen).toHavePathname('/visits/visit-davit');
    expect(server.calls(api.markRead)).toMatchObject([{ params: { id: notice.id } }]);

    await press('button', 'Back');
    expect(screen.getByRole('tab', { name: /^Notifications$/ })).toBeOnTheScreen();
    expect(screen.queryByText('New')).toBeNull();
    await press('tab', 'Home');
    expect(screen.getByRole('radio', { name: 'Davit, 7' })).toBeChecked();
  });

  test('the badge follows a notice that arrives', async () => {
    await open();
    notices = [{ ...notice, id: 'notice-2' }, notice];
    await live.emit({ kind: 'notification', id: 'notice-2' });
    expect(screen.getByRole('tab', { name: /^Notifications.*2/ })).toBeOnTheScreen();
  });

  test('a failed load is not an empty list', async () => {
    server.on(api.listNotifications, () => refuse('internal'));
    await open('/notifications');
    expect(screen.queryByText('No notifications yet.')).toBeNull();

    server.on(api.listNotifications, { items: [], next: null });
    await press('button', 'Retry');
    expect(screen.getByText('No notifications yet.')).toBeOnTheScreen();
  });

  test('a notice that comes twice is shown once', async () => {
    notices = [notice, notice];
    await open('/notifications');
    expect(screen.getAllByText(notice.title)).toHaveLength(1);
  });
});

describe('reminders on the phone', () => {
  const scheduled = () =>
    phone.scheduled
      .map(({ content, trigger }) => {
        const { date } = trigger as { date: Date };
        return `${content.data?.targetRoute} ${after(date, 30_000).toISOString().slice(0, 16)}`;
      })
      .sort();

  test('a refusal is asked for once, and leaves the inbox with a hint', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    Object.assign(phone, { allows: false, timesAsked: 0 });
    await open('/notifications');
    await restartApp('/notifications');

    expect(phone.timesAsked).toBe(1);
    expect(phone.scheduled).toEqual([]);
    expect(screen.getByText(notice.title)).toBeOnTheScreen();
    expect(screen.getByText(/Notifications are off on this device/)).toBeOnTheScreen();
    await press('button', 'Open settings');
    expect(openSettings).toHaveBeenCalled();
  });

  test('mirror those still to come, once, and name nobody and nothing medical', async () => {
    await open();
    await restartApp();

    expect(scheduled()).toEqual([
      '/visits/visit-1 2027-01-06T11:00',
      '/visits/visit-1 2027-01-07T10:00',
      '/visits/visit-davit 2027-01-06T11:00',
    ]);
    const words = phone.scheduled.map(({ content }) => `${content.title}: ${content.body}`);
    expect(new Set(words)).toEqual(
      new Set([
        'Visit reminder: A visit is booked for 7 January, 15:00, Yerevan time.',
        'Visit reminder: A visit is booked for 6 January, 16:00, Yerevan time.',
      ]),
    );
  });

  test('those of a cancelled visit are dropped', async () => {
    await open();
    visits = visits.filter(({ personId }) => personId !== anahit.id);
    await live.emit({ kind: 'visit', id: ownVisit.id });
    expect(scheduled()).toEqual(['/visits/visit-davit 2027-01-06T11:00']);
  });

  test('a tap opens the visit under its patient’s profile', async () => {
    await open();
    act(() =>
      phone.tap(phone.scheduled.find(({ content }) => content.data?.personId === davit.id)!),
    );
    await settle();
    expect(screen).toHavePathname('/visits/visit-davit');

    await press('button', 'Back');
    expect(screen.getByRole('radio', { name: 'Davit, 7' })).toBeChecked();
  });

  test('a tap is not left under a sheet that was open', async () => {
    await open('/visits/visit-1');
    await press('button', 'Cancel visit');
    expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(true);
    act(() =>
      phone.tap({
        ...phone.scheduled[0]!,
        content: { data: { targetRoute: '/cards', personId: anahit.id } } as never,
      }),
    );
    await settle();
    expect(screen).toHavePathname('/cards');
    expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
  });

  test('signing out clears them and closes the socket', async () => {
    await open('/profile');
    expect([phone.scheduled.length, live.isOpen()]).toEqual([3, true]);
    await press('button', 'Sign out');
    expect([phone.scheduled.length, live.isOpen()]).toEqual([0, false]);
  });
});

test('the inbox opens offline after a restart, though only Home was ever opened', async () => {
  await open();
  await setOnline(false);
  await restartApp('/notifications');
  expect(screen.getByText(notice.title)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

test('a value in an emphasised text stays text', () => {
  const time = 'O’Neil </b><b> & {{time}}';
  function Booked() {
    return <Text>{useRich()('booking.times.bookedFor', { time })}</Text>;
  }
  render(<Booked />);
  expect(screen.getByText(time)).toHaveStyle({ fontWeight: '700' });
});
