import { after, api, DAY_MS } from '@portal/contract';
import { expect, inspect, test } from './support/fixtures';

test('a patient cancels a visit, asks for deletion, and withdraws', async ({ device, world }) => {
  const [patient, { doctorId }] = [await world.patient(), await world.doctor()];
  for (const days of [2, 3]) {
    const start = after(Date.now(), days * DAY_MS);
    const slotId = await world.slot({ doctorId, start, serviceType: 'lab', price: 0 });
    await patient.call(api.bookVisit, { body: { slotId } });
  }
  const otherDevice = await device({ as: patient, path: '/profile' });
  const page = await device({ as: patient, path: '/profile' });
  await page.getByRole('button', { name: 'Request data deletion' }).click();
  const cancels = page.getByRole('button', { name: /^Cancel/ });
  await expect(cancels).toHaveCount(2);
  await inspect(page, 'erasure-confirmation');

  await cancels.first().click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /cancel/i })
    .click();
  await expect(cancels).toHaveCount(1);
  const request = page.getByRole('button', { name: 'Request data deletion' });
  await request.scrollIntoViewIfNeeded();
  await inspect(page, 'erasure-visits');
  await request.click();
  await inspect(page, 'erasure-sheet');
  await page.getByRole('button', { name: 'Delete my data' }).click();
  for (const signedOut of [page, otherDevice]) await expect(signedOut).toHaveURL(/sign-in|intro/);
  await expect(page.getByText('Your deletion request was received')).toBeVisible();
  await expect(otherDevice.getByText('Your deletion request was received')).toBeHidden();
  await inspect(page, 'erasure-requested');

  const back = await device({ as: patient, path: '/bookings' });
  await expect(back.getByText('Your data will be erased')).toBeVisible();
  await expect(back.getByRole('button')).toHaveText([
    'Withdraw the request',
    'Sign out',
    'This is not my account',
  ]);
  await inspect(back, 'erasure-pending');
  await back.getByRole('button', { name: 'Withdraw the request' }).click();
  await expect(back).toHaveURL('/');
});

test('deletion works in Armenian on a narrow phone, and not offline', async ({ device, world }) => {
  const patient = await world.patient();
  const narrow = { as: patient, locale: 'hy-AM', viewport: { width: 320, height: 640 } };
  const page = await device({ ...narrow, path: '/delete-account' });
  const request = page.getByRole('button', { name: 'Պահանջել տվյալների ջնջում' });
  await expect(page.getByText('Առաջիկա այցեր չկան։')).toBeAttached();
  await inspect(page, 'erasure-confirmation-hy');
  await page.context().setOffline(true);
  await expect(request).toBeDisabled();
  await request.scrollIntoViewIfNeeded();
  await inspect(page, 'erasure-offline-hy');
  await page.context().setOffline(false);
  await request.click();
  await page.getByRole('button', { name: 'Ջնջել իմ տվյալները' }).click();
  await expect(page).toHaveURL(/sign-in|intro/);

  const back = await device(narrow);
  await expect(back.getByRole('button', { name: 'Հետ վերցնել հայտը' })).toBeInViewport();
  await inspect(back, 'erasure-pending-hy');
});

test('a number’s new holder gets to Home past the stranger’s deletion', async ({
  device,
  world,
}) => {
  const [former, next] = [await world.patient(), await world.national.addPatient()];
  await former.call(api.requestDeletion);
  await world.national.setPhone(next.personId, former.phone);
  const page = await device({ as: former });
  await page.getByRole('button', { name: 'This is not my account' }).click();
  await page.getByRole('textbox', { name: 'National ID' }).fill(next.nationalId);
  await page.getByRole('textbox', { name: 'Date of birth' }).fill(next.birthDate);
  await inspect(page, 'erasure-new-holder');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText(next.nationalId)).toBeVisible();
});

test('a doctor asks for deletion from the menu', async ({ device, world }) => {
  const page = await device({ as: await world.doctor(), path: '/doctor' });
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await expect(page.getByText(/the visits booked with you/)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await inspect(page, 'erasure-doctor');
  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await expect(page).toHaveURL(/sign-in|intro/);
});
