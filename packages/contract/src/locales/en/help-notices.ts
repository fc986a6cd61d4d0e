export const helpNotices = {
  closed: {
    title: 'Support has closed your report',
    body: 'They have dealt with the problem that you reported for {{patient}}.',
  },
  refunded: {
    title: 'Support has closed your report with a refund',
    body: 'What was paid for the visit of {{patient}} goes back to the card in full.',
  },
};
