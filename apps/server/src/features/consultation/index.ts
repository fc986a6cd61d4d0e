export { consultationFeature } from './feature';
