export const doctor = {
  menu: 'Menu',
  day: {
    today: 'Today’s visits',
    other: 'Visits on {{day, dayMonth}}',
    toSee: 'To see',
    completed: 'Completed',
    count_one: '{{count}} visit',
    count_other: '{{count}} visits',
    empty: 'No visits on this day',
    noneAhead: 'New bookings appear here as they are made.',
    next: 'Next visit: {{time}}',
  },
  sex: {
    male: 'male',
    female: 'female',
    other: 'other sex',
    unknown: 'sex not recorded',
  },
  visit: {
    unnamed: 'Name erased',
    call: 'Call patient',
    dial: 'Call {{phone}}',
    guardianAnswers: '{{name}} takes this call for the patient.',
    nobodyAnswers: 'No account can take this call. Cancel the visit to refund it.',
    cannotDial: 'This device cannot make calls. Dial the number on a phone.',
    blocked: 'The visit is not paid. It can take place as soon as it is.',
    bothFrom: 'Completed works from {{complete}}, No-show from {{noShow, time}}',
    noShowFrom: 'No-show works from {{noShow, time}}',
  },
  noShow: {
    title: 'Mark as a no-show?',
    message:
      'The patient is told, and a payment made before the start is not refunded. This cannot be undone.',
    confirm: 'Mark no-show',
  },
  cancelMessage: 'The patient is told and refunded in full. The time is not offered again.',
};
