export const complaint = {
  title: 'Your complaint',
  skip: 'Skip',
  booked: 'The visit is booked',
  notLive:
    'Nobody reads this chat live. The answers are saved to the visit, for the doctor to read with the medical record.',
  askText: 'What is the main complaint?',
  textLabel: 'In your own words',
  textExample: 'For example: a headache in the mornings',
  next: 'Next',
  pickTerms: 'Pick any that fit. They are not a diagnosis.',
  askDuration: 'How long has it lasted?',
  sinceToday: 'Since today',
  daysLabel: 'Or the number of days',
  daysProblem: 'Enter a whole number of days, such as 5.',
  askSeverity: 'How bad is it, from 1 to 10?',
  severityScale: '1 is barely noticeable; 10 is unbearable.',
  severity: '{{severity}} of 10',
  change: 'Change the answer: {{answer}}',
  send: 'Save to the visit',
  signs: {
    adult:
      'Chest pain, trouble breathing, signs of a stroke or heavy bleeding? Do not wait for a visit.',
    child:
      'Is the child hard to wake, struggling to breathe, having a seizure, or has a rash that does not fade when pressed? Do not wait for a visit.',
    call: 'Ambulance: {{number}}',
  },
  emergency: 'This may be an emergency. Do not wait for the visit: call an ambulance now.',
  callEmergency: 'Call {{number}}',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  leave: {
    title: 'Leave without saving?',
    body: 'What you have entered here will be lost. You can open the chat again from the visit.',
    confirm: 'Leave',
    stay: 'Keep answering',
  },
};
