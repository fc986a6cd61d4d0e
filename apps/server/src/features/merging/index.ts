export { merging, mergingFeature } from './feature';
