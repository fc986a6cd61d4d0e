export const accountNotices = {};
