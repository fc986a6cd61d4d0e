import { DAY_MS, MINUTE_MS, screens } from '@portal/contract';
import { book, fromNow } from '@portal/server/features/visits/testing/bookings';
import { expect, inspect, test } from './support/fixtures';
import { button, shown } from './support/locators';

test('a visit that the clinic cannot see says so, loses to the desk, and offers the next times', async ({
  world,
  device,
}) => {
  const { doctorId } = await world.national.addDoctor();
  const patient = await world.patient();
  const slotId = await world.slot({ doctorId, start: fromNow(2 * DAY_MS) });
  await world.slot({ doctorId, start: fromNow(2 * DAY_MS + 30 * MINUTE_MS) });
  await world.national.desk.book(slotId);
  world.faults.ehealth = 'down';
  const visit = await book(patient, slotId);
  const page = await device({ as: patient, path: screens.visit(visit.id) });
  await expect(button(page, /^Pay 5,000/)).toBeVisible();
  const warning = shown(page, 'Not yet confirmed by the clinic');
  await expect(warning).toBeHidden();

  await world.advance(2 * MINUTE_MS);
  await expect(warning).toBeVisible();
  await inspect(page, 'visits-unconfirmed');

  world.faults.ehealth = null;
  await world.advance(2 * MINUTE_MS);
  await expect(shown(page, /gave it to somebody else/)).toBeVisible();
  await inspect(page, 'visits-lost-to-desk');
  await button(page, /\d\d:\d\d$/).click();
  await button(page, /^Confirm/).click();
  await expect(button(page, /^Pay 5,000/)).toBeVisible();

  const desk = await device({ path: '/sandbox', viewport: { width: 1280, height: 2000 } });
  await world.settle();
  await button(desk, `Cancel the booking of ${patient.name}`).first().click();
  await expect(desk.getByRole('status')).toHaveText(/^Done/);
  await inspect(desk, 'sandbox-desk');
});
