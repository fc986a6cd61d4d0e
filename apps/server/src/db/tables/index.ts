export * from './accounts';
export * from './billing';
export * from './complaints';
export * from './consent';
export * from './directory';
export * from './inbox';
export * from './people';
export * from './visits';
