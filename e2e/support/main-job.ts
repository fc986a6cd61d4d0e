import type { BrowserContext, Page } from '@playwright/test';
import { startDemoProcess } from '@portal/sandbox/testing/demo-process';
import { expect, inspect } from './fixtures';
import { button, shown } from './locators';

const PATIENT = 'Anahit Sargsyan';
const DOCTOR = 'Dr Aram Petrosyan';

async function signInAs(context: BrowserContext, origin: string, name: string) {
  const page = await context.newPage();
  await page.goto(origin);
  await button(page, 'Continue').click();
  await button(page, name).click();
  await button(page, 'Use this code').click();
  return page;
}

async function bookAndPay(patient: Page) {
  await button(patient, 'Fill in these details').click();
  await button(patient, 'Continue').click();
  await expect(button(patient, /^Consultation .*Earliest/)).toBeVisible();
  await inspect(patient, 'main-home');
  await button(patient, /^Consultation/).click();
  // The card's last time is hours away, so it cannot pass during the test.
  const time = button(patient, new RegExp(`\\d\\d:\\d\\d, .*${DOCTOR}`)).last();
  await expect(time).toBeVisible();
  await inspect(patient, 'main-providers');
  await time.click();
  await expect(button(patient, 'Confirm')).toBeEnabled();
  await inspect(patient, 'main-confirm');
  await button(patient, 'Confirm').click();
  await expect(button(patient, /^Pay 5,000/)).toBeEnabled();
  await inspect(patient, 'main-payment');
  await button(patient, /^Pay 5,000/).click();
  await patient.frameLocator('iframe').getByRole('button', { name: 'Approved' }).click();
  await expect(shown(patient, 'Paid with Visa •••• 1111')).toBeVisible();
  await button(patient, 'Continue').click();
  await button(patient, 'Skip').click();
  await expect(button(patient, 'Cancel visit')).toBeVisible();
  await inspect(patient, 'main-visit');
}

async function openVisit(doctor: Page) {
  const [visit, nextDay] = [button(doctor, PATIENT), button(doctor, /Next visit/i)];
  // At midnight the button can give way to the visit by itself.
  await expect(async () => {
    if (await nextDay.isVisible()) await nextDay.click({ timeout: 5000 });
    await expect(visit).toBeVisible({ timeout: 5000 });
  }).toPass({ timeout: 60_000 });
  await inspect(doctor, 'main-doctor-day');
  await visit.click();
}

/** A newcomer's first minutes with the demo: a patient and a doctor in two tabs of one browser. */
export async function runMainJob(context: BrowserContext, dataFolder: string, cli?: string) {
  const demo = await startDemoProcess(dataFolder, {}, cli);
  try {
    const patient = await signInAs(context, demo.patientOrigin, PATIENT);
    await bookAndPay(patient);

    const doctor = await signInAs(context, demo.doctorOrigin, DOCTOR);
    await openVisit(doctor);
    await expect(shown(doctor, /penicillin/i)).toBeVisible();
    await inspect(doctor, 'main-doctor-record');

    await patient.bringToFront();
    await patient.goto(`${demo.patientOrigin}/cards`);
    await expect(shown(patient, 'Visa •••• 1111')).toBeVisible();
    await patient.goto(demo.patientOrigin);
    await button(patient, /^Consents/).click();
    await expect(button(patient, `Revoke: ${DOCTOR}`)).toBeVisible();
    await inspect(patient, 'main-consents');
    await button(patient, `Revoke: ${DOCTOR}`).click();
    await expect(button(patient, 'Leave as it is')).toBeInViewport({ ratio: 1 });
    await inspect(patient, 'main-revoke');
    await button(patient, 'Revoke access').click();

    await expect(doctor.getByRole('heading', { name: 'No access' })).toBeVisible();
    await expect(doctor.getByText(/penicillin/i)).toHaveCount(0);
    await inspect(doctor, 'main-doctor-no-access');
    await patient.getByRole('radio', { name: 'Activity' }).click();
    await expect(shown(patient, `${DOCTOR} opened`)).toBeVisible();
    await inspect(patient, 'main-activity');
  } finally {
    await demo.stop();
  }
}
