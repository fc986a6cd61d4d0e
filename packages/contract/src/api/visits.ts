export const visitsApi = {};
