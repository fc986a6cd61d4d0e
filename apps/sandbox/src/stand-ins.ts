import type { Settings } from '@portal/server/platform/config/settings';
import Fastify, { type FastifyInstance } from 'fastify';
import { createBank, type SandboxBank } from './bank';
import { injectFaults, noFaults, type Faults } from './faults';
import { createNationalSystem, type NationalSystem } from './national';
import { createSmsCentre, type SmsCentre } from './sms-centre';

/** The national system, the bank and the SMS centre, on a loopback port of their own. */
export interface StandIns {
  national: NationalSystem;
  bank: SandboxBank;
  sms: SmsCentre;
  /** Assign to a field to start or end a fault. */
  faults: Faults;
  origin: string;
  /** What a portal needs in order to reach them. */
  settings: Pick<Settings, 'ehealth' | 'bank' | 'sms'>;
  /** The routes meant for people, which the demo also serves at its own address. */
  pages(app: FastifyInstance): Promise<void>;
  close(): Promise<void>;
}

/** `pagesAtPortal` is for a caller that also serves `pages` at the portal's own address. */
export async function startStandIns(
  folder?: string,
  { pagesAtPortal = false } = {},
): Promise<StandIns> {
  const national = await createNationalSystem(folder);
  const bank = createBank(folder, pagesAtPortal);
  const sms = createSmsCentre(folder);
  const faults = noFaults();

  async function pages(app: FastifyInstance): Promise<void> {
    await app.register(national.pages);
    await app.register(bank.pages);
  }

  const app = Fastify({ forceCloseConnections: true });
  const systems = { ehealth: national, bank, sms };
  for (const name of ['ehealth', 'bank', 'sms'] as const) {
    await app.register(async (scope) => {
      injectFaults(scope, () => faults[name]);
      await systems[name].api(scope, () => faults[name] === 'throttle');
    });
  }
  await app.register(pages);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });

  const settings = {
    ehealth: national.settings(origin),
    bank: bank.settings(origin),
    sms: sms.settings(origin),
  };
  return { national, bank, sms, faults, origin, settings, pages, close: () => app.close() };
}
