import { api, DAY_MS, screens } from '@portal/contract';
import { bookFree, doctorAtNewFacility, readRecord } from '@portal/sandbox/testing/consenting';
import type { World } from '@portal/sandbox/testing/open-world';
import { payInvoice } from '@portal/sandbox/testing/paying';
import { guardiansConsultation } from '@portal/server/features/consultation/testing/scenes';
import { about, book, fromNow } from '@portal/server/features/visits/testing/bookings';
import { doubleTap } from './support/double-taps';
import { enlargeText, expect, inspect, test } from './support/fixtures';
import { button, shown } from './support/locators';

async function guardianOf(world: World, relation: 'child' | 'other', firstNames = ['Davit']) {
  const person = await world.national.addPatient();
  const dependants = [];
  for (const firstName of firstNames) {
    const details = { firstName, lastName: 'Sargsyan', birthDate: '2019-06-10' };
    const dependant = await world.national.addPatient(details);
    await world.national.associate(person, dependant.personId, relation);
    dependants.push(dependant);
  }
  const guardian = Object.assign(await world.signIn(person.phone), person);
  await guardian.call(api.identify, { body: person });
  return { guardian, childId: dependants[0]!.personId };
}

const forDavit = /^For Davit Sargsyan$/;
const aTime = /^\d\d:\d\d/;

test('from the parent’s profile, a child’s invoice leads to a booking for the child', async ({
  world,
  device,
}) => {
  const { guardian, childId } = await guardianOf(world, 'child');
  const { doctorId } = await world.doctor();
  const visit = await book(guardian, await world.slot({ doctorId }), childId);
  await payInvoice(world, guardian, visit.invoiceId!);
  await guardian.call(api.cancelVisit, about(visit));
  await world.settle();

  const page = await device({ as: guardian, path: screens.bookings });
  await button(page, 'Paid visits').click();
  await button(page, /Davit/).click();
  await button(page, /the visit$/).click();
  await button(page, 'Book again').click();
  await button(page, aTime).first().click();
  await expect(page.getByRole('dialog').getByText('Davit Sargsyan', { exact: true })).toBeVisible();
  await expect(button(page, 'Confirm')).toBeEnabled();
  await inspect(page, 'confirm-for-child');
  await page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(page);
  await expect(button(page, 'Confirm')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'confirm-large-text');
  await button(page, 'Confirm').click();
  await expect(button(page, 'Pay later')).toBeVisible();

  const booked = async (personId: string) =>
    (await guardian.call(api.listVisits, { query: { personId, status: 'booked' } })).items;
  expect(await booked(childId)).toHaveLength(1);
  expect(await booked(guardian.personId)).toEqual([]);
});

test('a guardian who may only book and pay ends on the visit, though Confirm is tapped twice', async ({
  world,
  device,
}) => {
  const { guardian } = await guardianOf(world, 'other');
  const { doctorId } = await world.doctor();
  await world.slot({ doctorId });
  const page = await device({ as: guardian });
  await page.getByRole('radio', { name: 'Davit' }).click();
  await page.goto(`/providers/${doctorId}`);
  await button(page, aTime).first().click();
  await doubleTap(button(page, 'Confirm'), button(page, 'Pay later'));
  await expect(button(page, /^Pay 5,000/)).toBeEnabled();
  await expect(page).toHaveURL(/\/invoices\//);
  await button(page, 'Pay later').click();
  await expect(page).toHaveURL(/\/visits\/[\w-]+(\?|$)/);
  await expect(button(page, 'Cancel visit')).toBeVisible();
});

test('a double tap on a revocation for a child leaves it revoked, and the parent’s own alone', async ({
  world,
  device,
}) => {
  const { guardian, childId } = await guardianOf(world, 'child');
  const [first, second] = [await doctorAtNewFacility(world), await doctorAtNewFacility(world)];
  await bookFree(world, guardian, first, { personId: childId });
  const start = fromNow(3 * DAY_MS);
  const childs = await bookFree(world, guardian, second, { personId: childId, start });
  const own = await bookFree(world, guardian, second, { start: fromNow(4 * DAY_MS) });

  const page = await device({ as: guardian, path: screens.visit(childs.id) });
  await expect(shown(page, forDavit)).toBeVisible();
  await button(page, /^Change/)
    .first()
    .click();
  await button(page, 'All consents').click();
  await button(page, `Revoke: ${second.name}`).click();
  await doubleTap(button(page, 'Revoke access'), shown(page, /^Saved/));
  await expect(shown(page, /^Saved/)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await readRecord(second, childs)).status).toBe(403);
  expect((await readRecord(second, own)).status).toBe(200);
});

test('either parent can be chosen at Confirm to take a child’s call', async ({ world, device }) => {
  const { doctor, booker, other, visit } = await guardiansConsultation(world, 'child');
  await world.slot({ doctorId: doctor.doctorId });
  const page = await device({
    as: booker,
    path: `/providers/${doctor.doctorId}?personId=${visit.personId}`,
  });
  await button(page, aTime).first().click();
  await button(page, /^Change: .* takes the call/).click();
  await page.getByRole('radio', { name: other.name }).last().click();
  await expect(shown(page, `${other.name} takes the call`)).toBeVisible();
  await inspect(page, 'confirm-call-taker');
});

test('an address for somebody else’s dependant offers no booking', async ({ world, device }) => {
  const { childId } = await guardianOf(world, 'child');
  const page = await device({ as: await world.patient(), path: `/physician?personId=${childId}` });
  await expect(shown(page, 'You cannot act for this person now')).toBeVisible();
  await inspect(page, 'not-your-dependant');
});

test('the chosen profile is in view among many', async ({ world, device }) => {
  const names = ['Davit', 'Hovhannes', 'Mariam', 'Anzhelika', 'Yeghishe'];
  const { guardian } = await guardianOf(world, 'child', names);
  const page = await device({ as: guardian });
  const last = page.getByRole('radiogroup', { name: 'Whose profile' }).getByRole('radio').last();
  await last.click();
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 1 });
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await expect(
    page.getByRole('radiogroup', { name: 'Whose profile' }).getByRole('radio', { checked: true }),
  ).toBeInViewport({ ratio: 1 });
});
