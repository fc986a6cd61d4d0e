export const visitNotices = {};
