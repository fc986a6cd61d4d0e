export { visitsFeature } from './feature';
export { cancelUnreachableConsultations } from './unreachable';
