import type { Feature } from '../../platform/feature';

export const erasureFeature: Feature = {};
