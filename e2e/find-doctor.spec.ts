import { signInAndIdentify } from '@portal/sandbox/signed-in-client';
import { expect, inspect, test } from './support/fixtures';
import { setDeviceLanguage } from './support/inspect';
import { shown } from './support/locators';

test('a parent finds a paediatrician by a symptom, and reads names in Armenian', async ({
  world,
  device,
}) => {
  const parent = await world.national.addPatient();
  const child = await world.national.addPatient({ firstName: 'Narek', birthDate: '2020-05-01' });
  await world.national.associate(parent, child.personId, 'child');
  await signInAndIdentify(world.origin, world.sms, parent);
  const page = await device({ as: parent });

  await page.getByRole('radio', { name: /Narek/ }).click();
  await expect(page.getByText(/Earliest/)).toBeVisible();
  await inspect(page, 'find-home-child');
  await page.getByText('Consultation', { exact: true }).click();
  await page.getByLabel('Doctor, specialty or symptom').fill('fever');
  await expect(page.getByRole('radio', { name: 'Paediatrics' })).toBeChecked();
  await expect(shown(page, 'Dr Lusine Voskanyan')).toBeVisible();
  await inspect(page, 'find-fever');

  await page.getByRole('button', { name: 'More times, Dr Lusine Voskanyan' }).click();
  await expect(shown(page, '3 Walnut Street, Gyumri')).toBeVisible();
  await inspect(page, 'find-doctor-page');

  await setDeviceLanguage(page, 'hy');
  await expect(shown(page, 'Բժ. Լուսինե Ոսկանյան')).toBeVisible();
  await expect(shown(page, 'Ընկույզի փողոց, 3, Գյումրի')).toBeVisible();
  await inspect(page, 'find-doctor-page-hy');
});
