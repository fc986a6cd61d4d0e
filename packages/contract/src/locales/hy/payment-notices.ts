export const paymentNotices = {
  due: {
    title: 'Այցը դեռ վճարված չէ',
    body: '{{patient}}․ վճարեք {{amount, amd}} մինչև {{payBy, dayMonthTime}}, այլապես այցը կարգելափակվի։',
  },
  paid: {
    title: 'Վճարումը ստացվել է',
    body: '{{patient}}․ վճարվել է {{amount, amd}}։ Անդորրագիրը պատրաստ է։',
  },
  failed: {
    title: 'Վճարումը չի կատարվել',
    body: '{{patient}}․ {{amount, amd}} վճարումը չի հաջողվել։ Այցը մնում է ամրագրված։',
  },
  returning: {
    title: 'Վերադարձնում ենք վճարումը',
    body: '{{patient}}․ գանձումն ավելորդ էր։ Այն ամբողջությամբ կվերադարձվի քարտին։',
  },
  refunded: {
    title: 'Գումարը վերադարձվել է',
    body: '{{patient}}․ {{amount, amd}} վերադարձվել է քարտին։ Հաշվին կարող է երևալ մի քանի օրից։',
  },
};
