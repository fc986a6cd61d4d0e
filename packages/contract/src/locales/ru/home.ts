export const home = {
  me: 'Я',
  profiles: 'Чей профиль',
  need: 'Что вам нужно сегодня?',
  needOf: '{{name}}: что нужно?',
  consultation: 'Консультация',
  consultationHint: 'Врач позвонит вам',
  earliest: 'Ближайшая: {{when}}',
  diagnostics: 'Диагностика',
  diagnosticsHint: 'Анализы и снимки',
};
