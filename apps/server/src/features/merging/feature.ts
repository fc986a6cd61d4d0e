import type { Merging } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { restoreRefusals } from '../consent';
import { followPeople } from './follow-people';
import { moveToSurvivor } from './move-to-survivor';

export const merging: Merging = { moveToSurvivor, restore: restoreRefusals };

export const mergingFeature: Feature = { schedules: [followPeople] };
