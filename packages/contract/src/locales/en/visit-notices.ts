export const visitNotices = {
  dayBefore: {
    title: 'Visit in 24 hours',
    body: '{{patient}} has a visit with {{doctor}} on {{start, dayMonthTime}}.',
  },
  dayBeforeUnpaid: {
    title: 'Visit in 24 hours, not yet paid',
    body: '{{patient}} has a visit with {{doctor}} on {{start, dayMonthTime}}. Pay {{price, amd}} by {{payBy, dayMonthTime}}, or the visit is blocked.',
  },
  hourBefore: {
    title: 'Visit in 1 hour',
    body: '{{patient}} has a visit with {{doctor}} on {{start, dayMonthTime}}.',
  },
  blocked: {
    title: 'Visit in 1 hour is blocked until paid',
    body: '{{patient}} has a visit with {{doctor}} on {{start, dayMonthTime}}. Pay {{price, amd}} now so that it can take place.',
  },
  moved: {
    title: 'Visit moved',
    body: 'The visit of {{patient}} with {{doctor}} is now on {{start, dayMonthTime}}.',
  },
  moveUndone: {
    title: 'The visit stays at its earlier time',
    body: 'Somebody else got the new time first. The visit of {{patient}} with {{doctor}} stays on {{start, dayMonthTime}}.',
  },
  cancelled: {
    title: 'Visit cancelled',
    body: 'The visit of {{patient}} with {{doctor}} on {{start, dayMonthTime}} was cancelled. Anything paid is refunded in full.',
  },
  cancelledByDoctor: {
    title: 'The doctor cancelled a visit',
    body: '{{doctor}} cancelled the visit of {{patient}} on {{start, dayMonthTime}}. Anything paid is refunded in full.',
  },
  cancelledByClinic: {
    title: 'The clinic cancelled a visit',
    body: '{{doctor}} can no longer see {{patient}} on {{start, dayMonthTime}}. Please book another time. Anything paid is refunded in full.',
  },
  cancelledRecordClosed: {
    title: 'A visit was cancelled',
    body: 'The national record of {{patient}} is closed, so the visit on {{start, dayMonthTime}} was cancelled. Anything paid is refunded in full.',
  },
  cancelledUnpaid: {
    title: 'Unpaid visit cancelled',
    body: 'The visit of {{patient}} with {{doctor}} on {{start, dayMonthTime}} was not paid, so it was cancelled. You owe nothing.',
  },
  cancelledNotHeld: {
    title: 'Consultation cancelled',
    body: '{{doctor}} did not confirm that the consultation of {{patient}} on {{start, dayMonthTime}} took place. Anything paid is refunded in full.',
  },
  delayed: {
    title: 'The doctor is running late',
    body: '{{doctor}} now expects to see {{patient}} at {{expected, time}}.',
  },
  doctorWaiting: {
    title: 'The doctor is waiting',
    body: '{{doctor}} is in the call and is waiting for {{patient}}.',
  },
  completedByCall: {
    title: 'Consultation completed',
    body: 'The consultation of {{patient}} with {{doctor}} on {{start, dayMonthTime}} took place, and is now closed.',
  },
  cancelledSms:
    'eHealth: the visit on {{start, dayMonthTime}} is cancelled. Anything paid is refunded. Open the app.',
  moveUndoneSms: 'eHealth: the new time was taken. The visit stays on {{start, dayMonthTime}}.',
  blockedSms:
    'eHealth: the visit at {{start, time}} is not paid. Pay in the app now so that it can take place.',
  delayedSms: 'eHealth: the doctor is running late, and expects to start at {{expected, time}}.',
  doctorWaitingSms: 'eHealth: the doctor is waiting for you. Open the app and tap Join.',
  completed: {
    title: 'Visit completed',
    body: '{{doctor}} marked the visit of {{patient}} on {{start, dayMonthTime}} as completed.',
  },
  noShow: {
    title: 'Visit missed',
    body: '{{doctor}} marked the visit of {{patient}} on {{start, dayMonthTime}} as a no-show.',
  },
};
