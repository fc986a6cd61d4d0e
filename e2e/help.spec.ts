import { after, api, DAY_MS } from '@portal/contract';
import { expect, inspect, test } from './support/fixtures';
import { button } from './support/locators';

test('Help names whom to call before sign-in', async ({ device }) => {
  const page = await device({ path: '/sign-in' });
  await button(page, 'Help').click();
  await expect(button(page, /Call support/)).toContainText('+374 10 000000');
  await expect(button(page, /Privacy notice/)).toBeVisible();
  await inspect(page, 'help');
});

test('a problem goes from the visit’s page to the sandbox page, and its closing comes back', async ({
  world,
  device,
}) => {
  const patient = await world.patient();
  const { doctorId } = await world.national.addDoctor();
  const slotId = await world.slot({ doctorId, start: after(Date.now(), 2 * DAY_MS) });
  const visit = await patient.call(api.bookVisit, { body: { slotId } });
  await patient.call(api.cancelVisit, { params: visit });

  const page = await device({ as: patient, path: `/visits/${visit.id}` });
  await button(page, 'Report a problem').click();
  await inspect(page, 'help-problem');
  await page.getByLabel('What went wrong?').fill('I was charged and have no visit.');
  await button(page, 'Send to support').click();
  await button(page, 'Done').click();
  await expect(page.getByText('Your report is with support')).toBeVisible();
  await inspect(page, 'help-problem-sent');

  const sandbox = await device({ path: '/sandbox' });
  const problems = sandbox.getByRole('region', { name: 'Reported problems' });
  await expect(problems).toContainText('I was charged and have no visit.');
  await inspect(sandbox, 'help-sandbox');
  await problems.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByText('Support has closed your report').first()).toBeVisible();
});
