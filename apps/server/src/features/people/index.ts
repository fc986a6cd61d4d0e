export {
  actedForIds,
  actFor,
  allows,
  areAssociationsFresh,
  associatesOf,
  authorityOver,
} from './acting';
export { ADULT_AGE } from './associations';
export { freshPerson, isStale } from './copy';
export { peopleFeature } from './feature';
export { lockPeople, lockPerson } from './lock';
export { recordOwner } from './record-owner';
export { refreshCopyForSignIn, refreshCopyIfQuick } from './refresh';
export { eraseCopy, saveCopy, type NationalReading } from './save-copy';
