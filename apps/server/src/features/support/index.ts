export { supportFeature } from './feature';
export { eraseProblemTexts } from './problems';
