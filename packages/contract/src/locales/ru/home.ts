export const home = {
  me: 'Я',
  profiles: 'Чей профиль',
  need: 'Что вам нужно сегодня?',
  needOf: '{{name}}: что нужно?',
  consultation: 'Консультация',
  consultationHint: 'Врач позвонит вам',
  earliest: 'Ближайшее время: {{when}}',
  noneToday: 'Сегодня мест нет. Ближайшее: {{when}}',
  diagnostics: 'Диагностика',
  diagnosticsHint: 'Анализы и обследования',
};
