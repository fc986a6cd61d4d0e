import type { Settings } from '../../platform/settings';

export interface BankGateway {
  baseUrl: string;
}

export function createBankGateway(settings: Settings['bank']): BankGateway {
  return { baseUrl: settings.baseUrl };
}
