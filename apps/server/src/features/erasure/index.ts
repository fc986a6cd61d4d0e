export { erasureFeature } from './feature';
export { moveErasures, returnErasures } from './request';
