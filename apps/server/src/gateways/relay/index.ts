export { checkRelay } from './check';
export { relayLogin } from './login';
