import type { Feature } from '../../platform/feature';
import { followPeople } from './follow-people';

export const mergingFeature: Feature = { schedules: [followPeople] };
