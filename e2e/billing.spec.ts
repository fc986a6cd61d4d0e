import type { Page } from '@playwright/test';
import { after, api, DAY_MS, HOUR_MS } from '@portal/contract';
import type { TestCard } from '@portal/sandbox/bank/test-cards';
import type { World } from '@portal/sandbox/testing/open-world';
import { movementsOf, payInvoice } from '@portal/sandbox/testing/paying';
import { setUpCheck } from './support/checks';
import { enlargeText, expect, inspect, pressByKeyboard, test } from './support/fixtures';
import { SMALL } from './support/inspect';
import { button } from './support/locators';

const payButton = (page: Page) => button(page, /^Pay 5,000/);
const onBankPage = (page: Page, name: string) =>
  page.frameLocator('iframe[title="The bank’s page"]').getByRole('button', { name });
const shown = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** An unpaid invoice, for a patient who has paid earlier visits with the given cards. */
async function unpaid(world: World, ...cards: TestCard[]) {
  const patient = await world.patient();
  const { doctorId } = await world.national.addDoctor();
  async function book(position: number) {
    const slotId = await world.slot({
      doctorId,
      start: after(Date.now(), 2 * DAY_MS + position * HOUR_MS),
    });
    return patient.call(api.bookVisit, { body: { slotId } });
  }
  for (const [position, card] of cards.entries()) {
    await payInvoice(world, patient, (await book(position)).invoiceId!, card);
  }
  const visit = await book(cards.length);
  return { patient, visit, id: visit.invoiceId!, path: `/invoices/${visit.invoiceId}` };
}

test('check 7: Paying with a new card', async ({ world, device }) => {
  const { patients, invoiceIds } = await setUpCheck(world, 7);
  const page = await device({ as: patients[0], path: '/invoices' });
  await expect(button(page, /Online consultation/)).toBeVisible();
  await inspect(page, 'billing-invoices');
  await button(page, /Online consultation/).click();
  await inspect(page, 'billing-unpaid');
  await payButton(page).click();
  await expect(onBankPage(page, 'Approved')).toBeVisible();
  await inspect(page, 'billing-bank-page');
  await onBankPage(page, 'Approved').click();
  await expect(shown(page, 'Paid with Visa •••• 1111')).toBeVisible();
  await inspect(page, 'billing-paid');
  expect(await movementsOf(world, invoiceIds[0]!)).toEqual([5000]);

  await page.goto('/cards');
  await expect(shown(page, 'Visa •••• 1111')).toBeVisible();
  await expect(shown(page, 'Default')).toBeVisible();
});

test('check 8: Failed payment can be retried', async ({ world, device }) => {
  const { patients, invoiceIds } = await setUpCheck(world, 8);
  const page = await device({ as: patients[0], path: `/invoices/${invoiceIds[0]}` });
  await payButton(page).click();
  await onBankPage(page, 'Declined 4000 0000 0000 0002').click();
  await expect(shown(page, 'Failed')).toBeVisible({ timeout: 20_000 });
  await expect(shown(page, 'Unpaid')).toBeVisible();
  await expect(shown(page, 'Payment failed: not enough funds.')).toBeVisible();
  await inspect(page, 'billing-declined');
  await button(page, 'Retry').click();
  await onBankPage(page, 'Approved').click();
  await expect(shown(page, 'Payment received')).toBeVisible();
  await button(page, 'Open the visit').click();
  await expect(shown(page, 'Booked')).toBeVisible();
});

test('a saved card goes through 3-D Secure, also after its page was closed', async ({
  world,
  device,
}) => {
  const { patient, id, path, visit } = await unpaid(world);
  const page = await device({ as: patient, path });
  await payButton(page).click();
  await button(page, 'Close the bank’s page').click();
  await page.reload();
  await expect(shown(page, 'Your payment is not finished')).toBeVisible();
  await inspect(page, 'billing-unfinished');
  await button(page, 'Continue on the bank’s page').click();
  await onBankPage(page, 'Asks for 3-D Secure').click();
  await onBankPage(page, 'Confirm payment').click();
  await expect(shown(page, 'Payment received')).toBeVisible();
  expect(await movementsOf(world, id)).toEqual([5000]);

  const slotId = await world.slot({ doctorId: visit.doctorId, start: after(visit.start, DAY_MS) });
  const next = await patient.call(api.bookVisit, { body: { slotId } });
  await page.goto(`/invoices/${next.invoiceId}?then=complaint`);
  await payButton(page).click();
  await onBankPage(page, 'Confirm payment').click();
  await expect(shown(page, 'Payment received')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page).toHaveURL(`/visits/${next.id}/complaint`);
});

test('an issuer checks the device in a hidden frame, and the saved card pays in one tap', async ({
  world,
  device,
}) => {
  const { patient, id, path } = await unpaid(world, 'checksDevice');
  const page = await device({ as: patient, path });
  await payButton(page).click();
  // Without the check, this issuer would ask for a confirmation.
  await expect(shown(page, 'Payment received')).toBeVisible();
  expect(await movementsOf(world, id)).toEqual([5000]);
});

test('paying by keyboard alone, the receipt, and a refund from pending to done', async ({
  world,
  device,
}) => {
  const { patient, id, path, visit } = await unpaid(world, 'approved');
  const page = await device({ as: patient, path });
  await expect(page.getByRole('radio', { name: /Visa/ })).toBeChecked();
  await inspect(page, 'billing-saved-card');
  await pressByKeyboard(page, payButton(page));
  await shown(page, 'Receipt').click();
  const receipt = page.frameLocator('iframe[srcdoc]').locator('body');
  for (const text of [id, patient.name, 'Paid with Visa •••• 1111'])
    await expect(receipt).toContainText(text);

  world.faults.bank = 'down';
  await patient.call(api.cancelVisit, { params: visit });
  await expect(shown(page, 'Refund pending')).toBeVisible();
  await inspect(page, 'billing-refund-pending');
  world.faults.bank = null;
  await expect(shown(page, 'Refunded')).toBeVisible({ timeout: 20_000 });
  expect(await movementsOf(world, id)).toEqual([5000, -5000]);
});

test('cards can be made the default and removed', async ({ world, device }) => {
  const { patient } = await unpaid(world, 'approved', 'mastercard');
  const page = await device({ as: patient, path: '/cards' });
  await button(page, 'Make default: Mastercard').click();
  await expect(button(page, 'Make default: Visa')).toBeVisible();
  await inspect(page, 'billing-cards');
  for (const brand of ['Mastercard', 'Visa']) {
    await button(page, `Remove: ${brand}`).click();
    await inspect(page, 'billing-remove-card');
    await button(page, 'Remove card').click();
    await expect(page.getByText(brand)).toHaveCount(0);
  }
  await expect(shown(page, 'A card is saved the first time you pay with it.')).toBeVisible();
  await inspect(page, 'billing-cards-empty');
});

test('Pay is reachable at 200% text, 320 wide, in Armenian and offline', async ({
  world,
  device,
}) => {
  const { patient, path } = await unpaid(world, 'approved');
  const page = await device({
    as: patient,
    path,
    locale: 'hy-AM',
    viewport: { width: 320, height: 568 },
  });
  const pay = button(page, /^Վճարել 5/);
  await expect(pay).toBeEnabled();
  await inspect(page, 'billing-armenian');
  await enlargeText(page);
  await page.context().setOffline(true);
  await expect(pay).toBeDisabled();
  await pay.scrollIntoViewIfNeeded();
  await expect(pay).toBeInViewport({ ratio: 0.95 });
  await inspect(page, 'billing-large-text-offline');
});

test('at 200% text, a Pay that gets no answer says so in view', async ({ world, device }) => {
  const { patient, path } = await unpaid(world);
  const page = await device({ as: patient, path, viewport: SMALL });
  await enlargeText(page);
  await page.route('**/pay', () => undefined);
  await payButton(page).click();
  await expect(page.getByText('took too long')).toBeInViewport({ timeout: 30_000 });
});
