export const consentNotices = {
  requested: {
    title: 'A doctor asks for access',
    body: '{{doctor}} asks to see the record of {{patient}} for the visit on {{start, dayMonth}}.',
  },
  read: {
    title: 'A doctor opened the record',
    body: '{{doctor}} opened the record of {{patient}} for the visit on {{start, dayMonth}}.',
  },
  shared: {
    title: 'A guardian chose what to share',
    body: '{{guardian}} chose what {{grantee}} sees of the record of {{patient}} for the visit on {{start, dayMonth}}.',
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
