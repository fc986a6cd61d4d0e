import type { Feature } from '../../platform/feature';

export const peopleFeature: Feature = {};
