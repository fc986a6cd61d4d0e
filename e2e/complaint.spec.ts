import { screens, texts } from '@portal/contract';
import { setUpCheck } from './support/checks';
import { expect, inspect, test } from './support/fixtures';
import { SMALL } from './support/inspect';

test('check 10: Complaint reaches the doctor’s visit page', async ({ world, device }) => {
  const { patients, doctors, visitIds } = await setUpCheck(world, 10);
  const [visitId] = visitIds;
  const doctor = await device({ as: doctors[0], path: `/doctor/visits/${visitId}` });
  const patient = await device({ as: patients[0], path: `${screens.visit(visitId)}/complaint` });
  const text = 'Bad hedache <b>every</b> morning';

  await patient.getByLabel('In your own words').fill(text);
  await inspect(patient, 'complaint-text');
  await patient.getByRole('button', { name: 'Next' }).click();
  await patient.getByRole('checkbox', { name: 'Headache' }).click();
  await inspect(patient, 'complaint-duration');
  await patient.getByRole('button', { name: '3 days' }).click();
  await inspect(patient, 'complaint-severity');
  await patient.getByRole('button', { name: '10 of 10' }).click();
  await expect(patient.getByRole('button', { name: 'Call 103' })).toBeVisible();
  await inspect(patient, 'complaint-emergency');
  await patient.getByRole('button', { name: 'Change the answer: 10 of 10' }).click();
  await patient.getByRole('button', { name: '7 of 10' }).click();
  await patient.getByRole('button', { name: 'Skip' }).click();
  await inspect(patient, 'complaint-leave');
  await patient.getByRole('button', { name: 'Keep answering' }).click();
  await patient.getByRole('button', { name: 'Save to the visit' }).click();
  await expect(patient).toHaveURL(screens.visit(visitId));

  await expect(doctor.getByText(text)).toBeVisible();
  await expect(doctor.getByText('Severity 7 of 10')).toBeVisible();
  await expect(doctor.getByText('R51 Headache')).toBeVisible();

  await patient.goto(`${screens.visit(visitId)}/complaint`);
  await expect(patient.getByRole('checkbox', { name: 'Headache' })).toBeChecked();
});

test('on a small phone a new chat opens at the news of the booking', async ({ world, device }) => {
  const { patients, visitIds } = await setUpCheck(world, 10);
  const path = `${screens.visit(visitIds[0]!)}/complaint`;
  const page = await device({ as: patients[0], path, viewport: SMALL, locale: 'hy' });
  const news = page.getByText(texts.hy.complaint.booked);
  await expect(news).toBeVisible();
  // The page scrolls smoothly, which takes a moment to show.
  await page.waitForTimeout(1000);
  await expect(news).toBeInViewport({ ratio: 1 });
});
