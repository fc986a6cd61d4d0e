export const frame = {
  appName: 'Իմ առողջությունը',
  offline: 'Կապ չկա։ Ստուգեք ցանցը և փորձեք կրկին։',
  timeout: 'Սերվերը ժամանակին չպատասխանեց։ Փորձեք կրկին։',
  offlineBanner: 'Կապ չկա։ Փոփոխությունների համար կապ է պետք։',
  cannotOpen: 'Չհաջողվեց կապվել պորտալի հետ',
  forPerson: 'Պացիենտ՝ {{name}}',
  notYourDependant: 'Այժմ չեք կարող գործել այս անձի անունից',
  unreadTab: '{{label}}, չկարդացված՝ {{unread}}',
  tabs: {
    index: 'Գլխավոր',
    bookings: 'Այցեր',
    records: 'Տվյալներ',
    notifications: 'Ծանուցում',
    profile: 'Իմ էջը',
  },
};
