export const covid = {};
