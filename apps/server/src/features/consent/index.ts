export { allowThroughDay } from './allow-through-day';
export { attemptRead, logRefusal } from './attempt-read';
export { readDoctorsVisit } from './doctors-visit';
export { consentFeature } from './feature';
export { accessForVisit, decideForVisit } from './visit-access';
