export const paymentNotices = {};
