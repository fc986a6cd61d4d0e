export const frame = {
  appName: 'Моё здоровье',
  offline: 'Нет связи. Проверьте сеть и повторите.',
  timeout: 'Сервер не ответил вовремя. Повторите попытку.',
  offlineBanner: 'Нет связи. Для изменений нужно подключение.',
  cannotOpen: 'Не удалось связаться с порталом',
  forPerson: 'Пациент: {{name}}',
  notYourDependant: 'Сейчас вы не можете действовать от имени этого человека',
  unreadTab: '{{label}}, непрочитанных: {{unread}}',
  tabs: {
    index: 'Главная',
    bookings: 'Визиты',
    records: 'Медкарта',
    notifications: 'Входящие',
    profile: 'Профиль',
  },
};
