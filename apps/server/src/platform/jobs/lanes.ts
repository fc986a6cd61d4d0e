import type { Outage } from '../errors';

/** Work waits only for other work of its lane: that of the outside system it calls, or the local one. */
export type Lane = Outage['system'] | 'local';

/** How many rows of owed work one server has in hand in each lane. */
export const LANE_WIDTH: Record<Lane, number> = { local: 8, ehealth: 32, bank: 32, sms: 8 };

export const LANES = Object.keys(LANE_WIDTH) as Lane[];
