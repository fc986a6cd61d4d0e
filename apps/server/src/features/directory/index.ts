export { directoryFeature } from './feature';
export { presentDoctor, presentService, presentSlot } from './present';
export { matcherFor } from './search/matcher';
export { longestPattern, searchPatterns } from './search/search-text';
export {
  freeSlot,
  hasLostDoctor,
  hasLostSlot,
  noteSlotStatus,
  takeSlot,
  type TakenSlot,
} from './slot-holding';
export { COMPARISON_PAGE_SIZE, comparisonSchedule } from './sync/compare';
export { follow } from './sync/follow';
export { storeDoctors } from './sync/store-doctors';
export { storeFacilities } from './sync/store-facilities';
