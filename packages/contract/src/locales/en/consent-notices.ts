export const consentNotices = {
  requested: {
    title: 'A doctor asks for access',
    body: '{{doctor}} asks to see the record of {{patient}} for the visit on {{start, dayMonth}}.',
  },
  ending: {
    title: 'A consent ends soon',
    body: '{{grantee}} can see the record of {{patient}} through {{until, date}}. You can extend this, or let it end.',
  },
  granted: {
    title: 'A guardian granted access',
    body: '{{guardian}} allowed {{grantee}} to see the record of {{patient}}, with no end date.',
  },
  grantedUntil: {
    title: 'A guardian granted access',
    body: '{{guardian}} allowed {{grantee}} to see the record of {{patient}} through {{until, date}}.',
  },
  revoked: {
    title: 'A guardian revoked access',
    body: '{{guardian}} closed the record of {{patient}} to {{grantee}}.',
  },
};
