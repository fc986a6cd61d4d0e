export { erasureFeature } from './feature';
export { moveErasures } from './request';
