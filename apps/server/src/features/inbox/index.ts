export { eraseInbox } from './erase';
export { createInboxFeature } from './feature';
export { notifyPerson, notifyUser } from './notify';
