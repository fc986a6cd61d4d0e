export const frame = {
  appName: 'Patient Health',
  offline: 'No connection. Check your network and try again.',
  timeout: 'The server took too long to answer. Try again.',
  offlineBanner: 'You are offline. Changes need a connection.',
  cannotOpen: 'We could not reach the portal',
  languageNotLoaded: 'This language could not be loaded.',
  forPerson: 'For {{name}}',
  notYourDependant: 'You cannot act for this person now',
  crashed: {
    title: 'The app ran into a problem',
    message: 'Your visits and payments are safe. If trying again does not help, restart the phone.',
    signOut: 'Sign out and start afresh',
    signOutEffect:
      'What this device saved for use offline is removed. Signing in again needs a connection.',
  },
  unreadTab: '{{label}}, {{unread}} unread',
  tabs: {
    index: 'Home',
    bookings: 'Bookings',
    records: 'Records',
    notifications: 'Notifications',
    profile: 'Profile',
  },
};
