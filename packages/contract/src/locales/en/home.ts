export const home = {
  me: 'Me',
  profiles: 'Whose profile',
  need: 'What do you need today?',
  needOf: 'What does {{name}} need?',
  consultation: 'Consultation',
  consultationHint: 'A doctor calls you',
  earliest: 'Earliest {{when}}',
  noneToday: 'None today. Earliest {{when}}',
  diagnostics: 'Diagnostics',
  diagnosticsHint: 'Lab tests and scans',
};
