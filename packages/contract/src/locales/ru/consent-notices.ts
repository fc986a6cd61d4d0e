export const consentNotices = {
  requested: {
    title: 'Врач просит доступ',
    body: '{{doctor}} просит доступ к медкарте ({{patient}}) для визита {{start, dayMonth}}.',
  },
  read: {
    title: 'Врач открыл медкарту',
    body: '{{doctor}}: медкарта открыта для визита {{start, dayMonth}}. Пациент: {{patient}}.',
  },
  shared: {
    title: 'Опекун выбрал, что показывать',
    body: '{{guardian}}: выбрано, что видит {{grantee}} для визита {{start, dayMonth}}. Пациент: {{patient}}.',
  },
  ending: {
    title: 'Согласие скоро закончится',
    body: '{{grantee}} видит медкарту ({{patient}}) по {{until, date}} включительно. Срок можно продлить.',
  },
  granted: {
    title: 'Опекун открыл доступ',
    body: '{{guardian}}: доступ к медкарте ({{patient}}) открыт бессрочно. Кому: {{grantee}}.',
  },
  grantedUntil: {
    title: 'Опекун открыл доступ',
    body: '{{guardian}}: доступ к медкарте ({{patient}}) открыт по {{until, date}} включительно. Кому: {{grantee}}.',
  },
  revoked: {
    title: 'Опекун отозвал доступ',
    body: '{{guardian}}: доступ к медкарте ({{patient}}) отозван. У кого: {{grantee}}.',
  },
};
