export const erasure = {
  title: 'Delete my data',
  lead: 'Your data in this app will be erased on <b>{{erasesAt, date}}</b>. Until then you can sign in and withdraw the request.',
  atOnce: {
    title: 'Right away',
    signedOut: 'You are signed out on every device.',
    notifications: 'Notifications and reminders stop.',
    consultations:
      'Online consultations are cancelled and refunded, unless another account can take the doctor’s call.',
  },
  erased: {
    title: 'Erased after 14 days',
    account: 'Your account, phone number and the app’s copy of your personal details',
    cards: 'Your saved cards, also at the bank',
    inbox: 'Your notifications and the complaints you described',
  },
  kept: {
    title: 'Stays in the national record',
    records: 'Medical records, visits and payments. Refunds still reach your card.',
    consents: 'Consents and the list of who looked. Access that you revoked stays revoked.',
  },
  doctor: {
    account: 'Your account and phone number',
    visits:
      'Your entry in the directory, your free times and the visits booked with you. Cancel any that you will not hold.',
    log: 'Your name in each patient’s list of who looked',
  },
  visits: {
    title: 'Future visits',
    hint: 'Visits at a clinic stay booked. Cancel any that will not be needed.',
    none: 'No future visits.',
  },
  request: 'Request data deletion',
  confirm: {
    title: 'Delete your data?',
    message: 'You will be signed out now, and your data will be erased on {{erasesAt, date}}.',
    uncertain:
      'No answer came, so the request may have gone through. If it did, you will be signed out as soon as the connection is back.',
    delete: 'Delete my data',
    keep: 'Keep my account',
  },
  requested: {
    title: 'Your deletion request was received',
    message:
      'Your data will be erased on {{erasesAt, date}}. Until then you can sign in and withdraw the request.',
  },
  pending: {
    title: 'Your data will be erased',
    message:
      'You asked for this on {{requestedAt, date}}. It happens on {{erasesAt, date}}. To use the app again, withdraw the request. Cancelled consultations stay cancelled.',
    notMine: 'This is not my account',
    withdraw: 'Withdraw the request',
    signOut: 'Sign out',
  },
};
