export { directoryFeature } from './feature';
export { presentDoctor, presentService, presentSlot } from './present';
export { searchPatterns } from './search-text';
export { freeSlot, takeSlot } from './slot-holding';
export { storeDoctors, storeFacilities } from './store';
export { follow } from './sync';
