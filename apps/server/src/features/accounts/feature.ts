import type { Feature } from '../../platform/feature';

export const accountsFeature: Feature = {};
