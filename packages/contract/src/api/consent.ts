export const consentApi = {};
