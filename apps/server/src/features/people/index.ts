export {
  actedForIds,
  actFor,
  allows,
  areAssociationsFresh,
  associatesOf,
  authorityOver,
  storedAssociates,
} from './acting';
export { endFollowersAssociations, followersOf, moveAssociations } from './associations';
export { freshPerson, isStale } from './copy';
export { eraseCopy } from './copy-row';
export { peopleFeature } from './feature';
export { lockOwner, lockPeople, lockPerson } from './lock';
export { recordOwner } from './record-owner';
export { refreshCopyForSignIn, refreshCopyIfQuick } from './refresh';
export { requestRefresh } from './request-refresh';
export { saveCopy, type NationalReading } from './save-copy';
