import first from './cache-0.1.0.json';
import second from './cache-0.2.0.json';

/** What each release stored on a device. scripts/save-cache-sample.ts saves the next. */
export const storedCaches = [
  { release: '0.1.0', saved: first },
  { release: '0.2.0', saved: second },
];
