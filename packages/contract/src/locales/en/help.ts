export const help = {
  title: 'Help',
  call: 'Call support',
  noPhone: 'No support number is listed. Your clinic can help.',
  privacy: 'Privacy notice',
  problemHint: 'If something went wrong with a visit, open that visit and choose Report a problem.',
  emergency: 'Support gives no medical advice. In an emergency, call {{number}}.',
  problem: {
    title: 'Report a problem',
    accessTitle: 'I don’t recognise this',
    label: 'What went wrong?',
    hint: 'Support staff read this, not your doctor. Leave out medical details. You can send it once.',
    tooLong: 'This has {{length}} characters. Shorten it to {{max}}.',
    send: 'Send to support',
    needsConnection: 'Sending needs a connection. Your text stays here.',
    open: {
      title: 'Your report is with support',
      body: 'You will get a notice when they have dealt with it.',
    },
    closed: {
      title: 'Support has closed your report',
      body: 'If you have a question, their number is under Help in Profile.',
    },
    refunded: {
      title: 'Support has closed your report with a refund',
      body: 'The full amount goes back to the card that paid.',
    },
  },
};
