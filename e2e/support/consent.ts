import type { Locator, Page } from '@playwright/test';

export const sheet = (page: Page) => page.getByRole('dialog').last();
export const noAccess = (page: Page) => page.getByRole('heading', { name: 'No access' });
export const allergy = (scope: Page | Locator) => scope.getByText(/penicillin/i);
export const visitPage = ({ id }: { id: string }) => `/doctor/visits/${id}`;

/** Taps each target in order, and gives how many taps that took. */
export async function tap(...targets: Locator[]) {
  for (const target of targets) await target.click();
  return targets.length;
}
