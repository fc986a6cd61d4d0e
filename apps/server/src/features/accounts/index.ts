export { presentUser, readAccount } from './account';
export { authenticate } from './authenticate';
export { endDevices } from './devices';
export { accountsFeature } from './feature';
export { roomsOf } from './live-rooms';
