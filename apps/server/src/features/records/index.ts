export { eraseComplaints } from './complaints/erase';
export { recordsFeature } from './feature';
