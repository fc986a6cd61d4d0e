import type { Feature } from '../../platform/feature';

export const billingFeature: Feature = {};
