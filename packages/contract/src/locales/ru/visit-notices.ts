export const visitNotices = {
  dayBefore: {
    title: 'Визит через 24 часа',
    body: '{{patient}}: визит {{start, dayMonthTime}}, врач — {{doctor}}.',
  },
  dayBeforeUnpaid: {
    title: 'Визит через 24 часа, ещё не оплачен',
    body: '{{patient}}: визит {{start, dayMonthTime}}, врач — {{doctor}}. Оплатите {{price, amd}} до {{payBy, dayMonthTime}}, иначе визит будет заблокирован.',
  },
  hourBefore: {
    title: 'Визит через 1 час',
    body: '{{patient}}: визит {{start, dayMonthTime}}, врач — {{doctor}}.',
  },
  blocked: {
    title: 'Визит через 1 час заблокирован до оплаты',
    body: '{{patient}}: визит {{start, dayMonthTime}}, врач — {{doctor}}. Оплатите {{price, amd}} сейчас, чтобы он состоялся.',
  },
  moved: {
    title: 'Визит перенесён',
    body: '{{patient}}: новое время визита — {{start, dayMonthTime}}, врач — {{doctor}}.',
  },
  moveUndone: {
    title: 'Визит остаётся на прежнем времени',
    body: '{{patient}}: новое время успели занять. Визит остаётся на {{start, dayMonthTime}}, врач — {{doctor}}.',
  },
  cancelled: {
    title: 'Визит отменён',
    body: '{{patient}}: визит {{start, dayMonthTime}} отменён, врач — {{doctor}}. Всё оплаченное вернётся полностью.',
  },
  cancelledByDoctor: {
    title: 'Врач отменил визит',
    body: '{{patient}}: врач ({{doctor}}) отменил визит {{start, dayMonthTime}}. Всё оплаченное вернётся полностью.',
  },
  cancelledByClinic: {
    title: 'Клиника отменила визит',
    body: '{{patient}}: приём {{start, dayMonthTime}} больше невозможен, врач — {{doctor}}. Запишитесь на другое время. Всё оплаченное вернётся полностью.',
  },
  cancelledRecordClosed: {
    title: 'Визит отменён',
    body: '{{patient}}: карта в национальной системе закрыта, поэтому визит {{start, dayMonthTime}} отменён. Всё оплаченное вернётся полностью.',
  },
  cancelledUnpaid: {
    title: 'Неоплаченный визит отменён',
    body: '{{patient}}: визит {{start, dayMonthTime}} не был оплачен и отменён, врач — {{doctor}}. Задолженности нет.',
  },
  cancelledNotHeld: {
    title: 'Консультация отменена',
    body: '{{patient}}: врач ({{doctor}}) не подтвердил, что консультация {{start, dayMonthTime}} состоялась. Всё оплаченное вернётся полностью.',
  },
  delayed: {
    title: 'Врач задерживается',
    body: '{{patient}}: врач ({{doctor}}) рассчитывает начать в {{expected, time}}.',
  },
  doctorWaiting: {
    title: 'Врач ждёт',
    body: '{{patient}}: врач ({{doctor}}) уже на связи и ждёт.',
  },
  completedByCall: {
    title: 'Консультация завершена',
    body: '{{patient}}: консультация {{start, dayMonthTime}} состоялась и закрыта, врач — {{doctor}}.',
  },
  cancelledSms: 'eHealth: визит {{start, dayMonthTime}} отменён. Откройте приложение.',
  moveUndoneSms: 'eHealth: новое время занято. Визит остаётся {{start, dayMonthTime}}.',
  blockedSms: 'eHealth: визит в {{start, time}} не оплачен. Оплатите его в приложении.',
  delayedSms: 'eHealth: врач задерживается. Начало ожидается в {{expected, time}}.',
  doctorWaitingSms: 'eHealth: врач ждёт вас. Откройте приложение и подключитесь.',
  completed: {
    title: 'Визит завершён',
    body: '{{patient}}: врач ({{doctor}}) отметил визит {{start, dayMonthTime}} как завершённый.',
  },
  noShow: {
    title: 'Визит пропущен',
    body: '{{patient}}: врач ({{doctor}}) отметил неявку на визит {{start, dayMonthTime}}.',
  },
};
