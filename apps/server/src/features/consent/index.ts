export { attemptRead, logRefusal } from './attempt-read';
export { readDoctorsVisit } from './doctors-visit';
export { endForeignGrants } from './end-foreign-grants';
export { consentFeature } from './feature';
export { moveConsents } from './move-consents';
export { refreshRefusals, refreshRefusalsIfQuick } from './outside-refusals';
export { readerOf, scopeFor } from './present-access';
export { followsPrivacy, listedEntries, PRIVACY_KINDS, withoutPrivate } from './privacy';
export { loadMarks } from './privacy-marks';
export { returnConsents } from './return-consents';
export {
  limitToFormerAccess,
  narrowWithRepeat,
  readVisitRow,
  shareWithBooking,
} from './share-visit';
export { accessForVisit, decideForVisit, type VisitLike } from './visit-access';
