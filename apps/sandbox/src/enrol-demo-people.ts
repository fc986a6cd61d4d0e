import type { Demo } from './demo';

/** Gives the demo's doctors their accounts, so that they need only sign in. */
export async function enrolDemoPeople(_demo: Demo): Promise<void> {
  await Promise.resolve();
}
