import type { Outage } from '../errors';

/**
 * Background work is split into lanes: one for each outside system, and one for work that calls
 * none. Each lane has its own concurrency, so a system that hangs holds up only its own lane.
 */
export type Lane = Outage['system'] | 'local';

/**
 * How many rows of owed work one server works on at a time in each lane. Reports share their calls,
 * so their lane needs more rows to stay busy.
 */
export const LANE_WIDTH: Record<Lane, number> = { local: 8, ehealth: 96, bank: 32, sms: 8 };

export const LANES = Object.keys(LANE_WIDTH) as Lane[];
