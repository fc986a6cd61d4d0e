export const accountNotices = {
  codeSms: '{{code}} is your eHealth sign-in code. Never share it with anyone.',
  claimRefusedSms:
    'eHealth: another phone tried to identify as you and was refused. Open the app to see what to do.',
  claimRefused: {
    title: 'Someone tried to identify as you',
    body: 'Another phone entered your national ID and date of birth, and was refused. Ask your clinic to put your phone number on file.',
  },
};
