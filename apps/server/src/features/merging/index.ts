export { mergingFeature } from './feature';
export { moveToSurvivor } from './move-to-survivor';
