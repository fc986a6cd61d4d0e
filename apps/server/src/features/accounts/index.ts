export { presentUser, readAccount } from './account';
export { callerOf } from './authenticate';
export { endDevices } from './devices';
export { accountsFeature } from './feature';
export { lockCallersAccount, reachableAccount, unlinkAccount } from './link';
export { roomsOf } from './live-rooms';
export type { IsStillTrue } from './send-sms';
export { signOutEverywhere } from './sign-out';
export { createSmsOutbox } from './sms-outbox';
