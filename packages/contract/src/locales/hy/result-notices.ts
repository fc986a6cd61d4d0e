export const resultNotices = {};
