export const paymentNotices = {
  due: {
    title: 'Your visit is not paid yet',
    body: 'Pay {{amount, amd}} for {{patient}} by {{payBy, dayMonthTime}}, or the visit is blocked.',
  },
  paid: {
    title: 'Payment received',
    body: '{{amount, amd}} was paid for {{patient}}. The receipt is ready.',
  },
  failed: {
    title: 'Payment did not go through',
    body: 'A payment of {{amount, amd}} for {{patient}} failed. The visit is still booked.',
  },
  returning: {
    title: 'We are returning a payment',
    body: 'A charge for {{patient}} was not needed. It goes back to the card in full.',
  },
  refunded: {
    title: 'Refund made',
    body: '{{amount, amd}} paid for {{patient}} was returned to the card. It can take a few days to show.',
  },
};
