export const inbox = {
  empty: 'No notifications yet.',
  emptyHint: 'Reminders, results and news of payments and consents will appear here.',
  unread: 'New',
  markAllRead: 'Mark all as read',
  denied:
    'Notifications are off on this device, so reminders appear only here. You can allow them in its settings.',
  openSettings: 'Open settings',
  push: {
    channel: 'Visit reminders',
    title: 'Visit reminder',
    body: 'A visit is booked for {{when}}, Yerevan time.',
  },
};
