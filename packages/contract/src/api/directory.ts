export const directoryApi = {};
