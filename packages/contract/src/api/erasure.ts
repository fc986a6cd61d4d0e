export const erasureApi = {};
