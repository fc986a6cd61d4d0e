import type { Authenticate } from '../../platform/route';

export const authenticate: Authenticate = () => Promise.resolve(null);
