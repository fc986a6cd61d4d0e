import type { Feature } from '../../platform/feature';

export const recordsFeature: Feature = {};
