export { presentUser, readAccount } from './account';
export { authenticate } from './authenticate';
export { endDevices } from './devices';
export { accountsFeature } from './feature';
export { reachableAccount } from './link';
export { roomsOf } from './live-rooms';
export type { IsStillTrue } from './send-sms';
export { createSmsOutbox } from './sms-outbox';
