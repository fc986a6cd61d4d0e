export const accountNotices = {
  codeSms: '{{code}} is your eHealth sign-in code. Never share it with anyone.',
  claimRefusedSms:
    'eHealth: another phone tried to identify as you, and was refused. If it was not you, ask a clinic to check the numbers on your record.',
  claimRefused: {
    title: 'Someone tried to identify as you',
    body: 'Another phone entered your national ID and date of birth, and was refused. If that was not you, ask a clinic or support to remove any number that is not yours from your record.',
  },
  newSignIn: {
    title: 'New sign-in to your account',
    body: 'Another device signed in with your phone number. If that was not you, sign it out.',
  },
};
