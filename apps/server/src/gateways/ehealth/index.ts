import type { Settings } from '../../platform/settings';
import type { EhealthGateway } from './types';

export type * from './types';

export function createEhealthGateway(settings: Settings['ehealth']): EhealthGateway {
  return { settings } as unknown as EhealthGateway;
}
