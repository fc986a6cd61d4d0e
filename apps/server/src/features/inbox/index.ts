export { causedBy } from './audience';
export { eraseInbox } from './erase';
export { createInboxFeature } from './feature';
export { moveNotices } from './move-notices';
export { notifyPerson, notifyUser, type Notice } from './notify';
