export const consentNotices = {
  requested: {
    title: 'Բժիշկը հասանելիություն է խնդրում',
    body: '{{doctor}}՝ խնդրում է տեսնել բժշկական քարտը ({{patient}})։ Այցի օրը՝ {{start, dayMonth}}։',
  },
  read: {
    title: 'Բժիշկը բացել է բժշկական քարտը',
    body: '{{doctor}}՝ բացել է բժշկական քարտը այցի համար՝ {{start, dayMonth}}։ Պացիենտ՝ {{patient}}։',
  },
  shared: {
    title: 'Խնամակալն ընտրել է՝ ինչ ցույց տալ',
    body: '{{guardian}}՝ ընտրել է, թե ինչ է տեսնում {{grantee}} այցի համար՝ {{start, dayMonth}}։ Պացիենտ՝ {{patient}}։',
  },
  ending: {
    title: 'Համաձայնությունը շուտով կավարտվի',
    body: '{{grantee}}՝ տեսնում է բժշկական քարտը ({{patient}}) մինչև {{until, date}} ներառյալ։ Կարող եք երկարաձգել ժամկետը։',
  },
  granted: {
    title: 'Խնամակալը հասանելիություն է տվել',
    body: '{{guardian}}՝ անժամկետ բացել է բժշկական քարտը ({{patient}})։ Ում համար՝ {{grantee}}։',
  },
  grantedUntil: {
    title: 'Խնամակալը հասանելիություն է տվել',
    body: '{{guardian}}՝ բացել է բժշկական քարտը ({{patient}}) մինչև {{until, date}} ներառյալ։ Ում համար՝ {{grantee}}։',
  },
  revoked: {
    title: 'Խնամակալը հետ է կանչել հասանելիությունը',
    body: '{{guardian}}՝ փակել է բժշկական քարտը ({{patient}})։ Ում համար՝ {{grantee}}։',
  },
};
