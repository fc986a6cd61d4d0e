import type { Feature } from '../../platform/feature';

export const directoryFeature: Feature = {};
