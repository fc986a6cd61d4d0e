export const paymentNotices = {
  due: {
    title: 'Визит ещё не оплачен',
    body: '{{patient}}: оплатите {{amount, amd}} до {{payBy, dayMonthTime}}, иначе визит будет заблокирован.',
  },
  paid: {
    title: 'Оплата получена',
    body: '{{patient}}: оплачено {{amount, amd}}. Квитанция готова.',
  },
  failed: {
    title: 'Оплата не прошла',
    body: '{{patient}}: не удалось оплатить {{amount, amd}}. Запись сохранена.',
  },
  returning: {
    title: 'Возвращаем платёж',
    body: '{{patient}}: списание оказалось лишним. Оно полностью вернётся на карту.',
  },
  refunded: {
    title: 'Возврат выполнен',
    body: '{{patient}}: {{amount, amd}} возвращено на карту. Зачисление может занять несколько дней.',
  },
};
