/** The app's addresses that the server and the sandbox link to. */
export const screens = {
  home: '/',
  signIn: '/sign-in',
  bookings: '/bookings',
  records: '/records',
  profile: '/profile',
  devices: '/devices',
  consents: '/consents',
  activity: '/consents/activity',
  visit: (id: string) => `/visits/${id}` as const,
  room: (id: string) => `/visits/${id}/room` as const,
  invoice: (id: string) => `/invoices/${id}` as const,
} as const;
