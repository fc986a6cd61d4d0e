import type { Settings } from '@portal/server/platform/settings';
import type { FastifyInstance } from 'fastify';

export interface SandboxBank {
  settings(origin: string): Settings['bank'];
  /** The merchant's calls, to which the bank's faults apply. */
  api(app: FastifyInstance): Promise<void>;
  /** The card holder's pages, and the ledger. */
  pages(app: FastifyInstance): Promise<void>;
}

export function createBank(_folder: string | undefined): SandboxBank {
  return {
    settings: (origin) => ({
      baseUrl: `${origin}/sandbox/bank/payment/rest/`,
      userName: 'portal',
      password: 'sandbox-bank-password',
      bindingUserName: 'portal-binding',
      bindingPassword: 'sandbox-binding-password',
    }),
    api: async () => undefined,
    pages: async () => undefined,
  };
}
