import { screens } from '@portal/contract';
import {
  enter,
  guardiansConsultation,
  paidConsultation,
} from '@portal/server/features/consultation/testing/scenes';
import { read } from '@portal/server/features/visits/testing/bookings';
import { doubleTap, repeatEveryTap } from './support/double-taps';
import { expect, test } from './support/fixtures';
import { button, shown } from './support/locators';

// The `device` fixture checks every tap of every test. Here are the sheets that no other test opens.

test('the check itself reports a tap that has no shield', async ({ browser, world }) => {
  const context = await browser.newContext();
  const troubles: string[] = [];
  await repeatEveryTap(context, (trouble) => troubles.push(trouble));
  const page = await context.newPage();
  await page.goto(world.origin);
  await page.addStyleTag({ content: '[data-testid=tap-shield] { display: none }' });
  await button(page, 'Continue').click();
  await expect.poll(() => troubles[0]).toMatch(/^120 ms after "Continue", a second tap hits/);
  await context.close();
});

test('Running late, and Stop waiting', async ({ world, device }) => {
  const { doctor, patient, visit, reach } = await paidConsultation(world);
  const desk = await device({ as: doctor, path: '/doctor' });
  await doubleTap(button(desk, 'Running late'), desk.getByRole('dialog'));
  await doubleTap(button(desk, '45 minutes late'), button(desk, 'Done'));
  await button(desk, 'Done').click();

  await reach(16);
  const page = await device({ as: patient, path: screens.visit(visit.id) });
  await doubleTap(button(page, /^Stop waiting/), page.getByRole('dialog'));
  await expect(button(page, 'Yes, end the visit')).toBeEnabled();
  expect((await read(patient, visit)).status).toBe('booked');
  await doubleTap(button(page, 'Yes, end the visit'), button(page, 'Book again'));
  await expect(button(page, 'Book again')).toBeVisible();
  await expect(page).toHaveURL(screens.visit(visit.id));
});

test('giving up a seat to the other parent', async ({ world, device }) => {
  const { booker, other, visit } = await guardiansConsultation(world, 'child');
  await enter(booker, visit);
  const page = await device({ as: booker, path: screens.room(visit.id) });
  await expect(shown(page, 'Your camera and microphone work.')).toBeVisible();
  expect((await enter(other, visit)).status).toBe(409);
  await doubleTap(button(page, 'Give up my place'), button(page, 'Back').last());
  await expect.poll(async () => (await enter(other, visit)).status).toBe(200);
  await expect(page).toHaveURL(/\/room/);
});
