export { erasureFeature } from './feature';
