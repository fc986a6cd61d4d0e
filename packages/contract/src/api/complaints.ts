export const complaintsApi = {};
