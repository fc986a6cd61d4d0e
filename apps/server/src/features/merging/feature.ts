import type { Merging } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { followPeople } from './follow-people';
import { moveToSurvivor } from './move-to-survivor';
import { restore } from './restore';

export const merging: Merging = { moveToSurvivor, restore };

export const mergingFeature: Feature = { schedules: [followPeople] };
