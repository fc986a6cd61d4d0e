export const consentNotices = {};
