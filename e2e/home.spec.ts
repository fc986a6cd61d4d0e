import { after, api, HOUR_MS, screens, texts } from '@portal/contract';
import { setUpCheck } from './support/checks';
import { expect, inspect, test } from './support/fixtures';
import { setDeviceLanguage } from './support/inspect';

test('check 12: Guardian sees the child’s data', async ({ world, device }) => {
  const { patients, children, doctors } = await setUpCheck(world, 12);
  const page = await device({ as: patients[0] });
  await expect(page.getByRole('radio', { name: 'Me' })).toBeChecked();
  await expect(page.getByText(doctors[1].name)).toBeVisible();
  await inspect(page, 'home');

  await page.getByRole('radio', { name: children[0].name.split(' ')[0] }).click();
  await expect(page.getByText(doctors[0].name, { exact: true })).toBeVisible();
  await inspect(page, 'home-child');
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await expect(page.getByRole('button', { name: doctors[0].name })).toBeVisible();
});

test('a reminder about a child arrives live, and opens under the child’s profile', async ({
  world,
  device,
}) => {
  const [person, child] = [
    await world.national.addPatient(),
    await world.national.addPatient({ firstName: 'Davit', birthDate: '2019-06-10' }),
  ];
  await world.national.associate(person, child.personId, 'child');
  const guardian = await world.signIn(person.phone);
  await guardian.call(api.identify, { body: person });
  const { doctorId } = await world.national.addDoctor();
  const start = after(Date.now(), 24.1 * HOUR_MS);
  const slotId = await world.slot({ doctorId, start, price: 0 });
  const visit = await guardian.call(api.bookVisit, { body: { slotId, personId: child.personId } });

  const page = await device({ as: person, path: '/notifications' });
  await expect(page.getByText('No notifications yet.')).toBeVisible();
  await inspect(page, 'inbox-empty');
  await world.advanceTo(after(start, -24 * HOUR_MS));
  await expect(page.getByRole('tab', { name: /Notifications.*1/ })).toBeVisible();
  await inspect(page, 'inbox-unread');

  await page.getByRole('button', { name: 'Visit in 24 hours' }).click();
  await expect(page).toHaveURL(screens.visit(visit.id));
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Notifications', exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('radio', { name: 'Davit' })).toBeChecked();

  await page.getByRole('tab', { name: 'Notifications' }).click();
  await setDeviceLanguage(page, 'ru');
  await expect(page.getByText(texts.ru.visitNotices.dayBefore.title)).toBeVisible();
});
