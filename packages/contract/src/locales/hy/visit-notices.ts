export const visitNotices = {
  dayBefore: {
    title: 'Այցը 24 ժամից է',
    body: '{{patient}}․ այց {{start, dayMonthTime}}, բժիշկ՝ {{doctor}}։',
  },
  dayBeforeUnpaid: {
    title: 'Այցը 24 ժամից է և դեռ վճարված չէ',
    body: '{{patient}}․ այց {{start, dayMonthTime}}, բժիշկ՝ {{doctor}}։ Վճարեք {{price, amd}} մինչև {{payBy, dayMonthTime}}, այլապես այցը կարգելափակվի։',
  },
  hourBefore: {
    title: 'Այցը 1 ժամից է',
    body: '{{patient}}․ այց {{start, dayMonthTime}}, բժիշկ՝ {{doctor}}։',
  },
  blocked: {
    title: '1 ժամից կայանալիք այցն արգելափակված է մինչև վճարումը',
    body: '{{patient}}․ այց {{start, dayMonthTime}}, բժիշկ՝ {{doctor}}։ Վճարեք {{price, amd}} հիմա, որպեսզի այն կայանա։',
  },
  moved: {
    title: 'Այցը տեղափոխվել է',
    body: '{{patient}}․ այցի նոր ժամն է {{start, dayMonthTime}}, բժիշկ՝ {{doctor}}։',
  },
  moveUndone: {
    title: 'Այցը մնում է նախկին ժամին',
    body: '{{patient}}․ նոր ժամն արդեն զբաղեցրել են։ Այցը մնում է նախկին ժամին՝ {{start, dayMonthTime}}, բժիշկ՝ {{doctor}}։',
  },
  cancelled: {
    title: 'Այցը չեղարկվել է',
    body: '{{patient}}․ {{start, dayMonthTime}}-ի այցը չեղարկվել է, բժիշկ՝ {{doctor}}։ Վճարված գումարն ամբողջությամբ կվերադարձվի։',
  },
  cancelledByDoctor: {
    title: 'Բժիշկը չեղարկել է այցը',
    body: '{{patient}}․ բժիշկը ({{doctor}}) չեղարկել է {{start, dayMonthTime}}-ի այցը։ Վճարված գումարն ամբողջությամբ կվերադարձվի։',
  },
  cancelledByClinic: {
    title: 'Կլինիկան չեղարկել է այցը',
    body: '{{patient}}․ {{start, dayMonthTime}}-ի ընդունելությունն այլևս հնարավոր չէ, բժիշկ՝ {{doctor}}։ Ամրագրեք այլ ժամ։ Վճարված գումարն ամբողջությամբ կվերադարձվի։',
  },
  cancelledRecordClosed: {
    title: 'Այցը չեղարկվել է',
    body: '{{patient}}․ քարտը պետական համակարգում փակված է, ուստի {{start, dayMonthTime}}-ի այցը չեղարկվել է։ Վճարված գումարն ամբողջությամբ կվերադարձվի։',
  },
  cancelledUnpaid: {
    title: 'Չվճարված այցը չեղարկվել է',
    body: '{{patient}}․ {{start, dayMonthTime}}-ի այցը չի վճարվել և չեղարկվել է, բժիշկ՝ {{doctor}}։ Պարտք չունեք։',
  },
  cancelledNotHeld: {
    title: 'Խորհրդատվությունը չեղարկվել է',
    body: '{{patient}}․ բժիշկը ({{doctor}}) չի հաստատել, որ {{start, dayMonthTime}}-ի խորհրդատվությունը կայացել է։ Վճարված գումարն ամբողջությամբ կվերադարձվի։',
  },
  delayed: {
    title: 'Բժիշկն ուշանում է',
    body: '{{patient}}․ բժիշկը ({{doctor}}) նախատեսում է սկսել ժամը {{expected, time}}-ին։',
  },
  doctorWaiting: {
    title: 'Բժիշկը սպասում է',
    body: '{{patient}}․ բժիշկը ({{doctor}}) միացել է զանգին և սպասում է։',
  },
  completedByCall: {
    title: 'Խորհրդատվությունն ավարտված է',
    body: '{{patient}}․ {{start, dayMonthTime}}-ի խորհրդատվությունը կայացել և փակվել է, բժիշկ՝ {{doctor}}։',
  },
  cancelledSms: 'eHealth. {{start, dayMonthTime}}-ի այցը չեղարկվել է։ Բացեք հավելվածը։',
  moveUndoneSms: 'eHealth. Նոր ժամը զբաղված է։ Այցը մնում է՝ {{start, dayMonthTime}}։',
  blockedSms: 'eHealth. Ժամը {{start, time}}-ի այցը վճարված չէ։ Վճարեք հավելվածում։',
  delayedSms: 'eHealth. Բժիշկն ուշանում է։ Սպասվող սկիզբը՝ {{expected, time}}։',
  doctorWaitingSms: 'eHealth. Բժիշկը սպասում է ձեզ։ Բացեք հավելվածը և միացեք։',
  completed: {
    title: 'Այցն ավարտված է',
    body: '{{patient}}․ բժիշկը ({{doctor}}) {{start, dayMonthTime}}-ի այցը նշել է որպես ավարտված։',
  },
  noShow: {
    title: 'Այցը բաց է թողնվել',
    body: '{{patient}}․ բժիշկը ({{doctor}}) {{start, dayMonthTime}}-ի այցի համար նշել է չներկայանալը։',
  },
};
