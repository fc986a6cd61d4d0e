import type { Feature } from '../../platform/feature';

export const visitsFeature: Feature = {};
