export { causedBy } from './audience';
export { eraseInbox } from './erase';
export { createInboxFeature } from './feature';
export { notifyPerson, notifyUser } from './notify';
