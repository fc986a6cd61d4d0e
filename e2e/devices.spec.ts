import { api } from '@portal/contract';
import { signInAndIdentify } from '@portal/sandbox/signed-in-client';
import { expect, inspect, test } from './support/fixtures';
import { button } from './support/locators';

test('a new sign-in is announced, and is signed out from the other device', async ({
  device,
  world,
}) => {
  const patient = await world.patient();
  const page = await device({ as: patient, path: '/notifications' });
  await expect(page.getByRole('tab', { name: /Notifications/ })).toBeVisible();
  const lost = await device({ as: patient, path: '/profile' });
  await expect(lost.getByText(patient.nationalId)).toBeVisible();

  await page.getByText('New sign-in to your account').click();
  await expect(page.getByText('This one')).toBeVisible();
  await inspect(page, 'devices');
  await button(page, 'Sign out all other devices').click();
  await inspect(page, 'devices-sheet');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('No other device is signed in.')).toBeVisible();
  await expect(lost).toHaveURL(/sign-in|intro/);

  await expect(await device({ as: patient })).toHaveURL('/identification');
});

test('a doctor sees a new sign-in above the day, and signs it out', async ({ device, world }) => {
  const doctor = await world.doctor();
  const page = await device({ as: doctor, path: '/doctor' });
  await expect(button(page, 'Menu')).toBeVisible();
  const other = await world.signIn(doctor.phone);
  await expect(page.getByText('Another device signed in')).toBeVisible();
  await inspect(page, 'devices-doctor');
  await button(page, 'Devices').click();
  await page
    .getByRole('button', { name: /^Sign out: / })
    .first()
    .click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(async () => (await other.send(api.getMe)).status).toBe(401);
});

test('Profile follows the open profile', async ({ device, world }) => {
  const [parent, child] = [
    await world.national.addPatient(),
    await world.national.addPatient({ firstName: 'Areg', birthDate: '2019-06-10' }),
  ];
  await world.national.associate(parent, child.personId, 'child');
  await signInAndIdentify(world.origin, world.sms, parent);
  const page = await device({ as: parent, path: '/profile' });
  await page.getByRole('radio', { name: /^Areg/ }).click();
  await expect(page.getByText(child.nationalId)).toBeVisible();
  await inspect(page, 'profile-child');
});
