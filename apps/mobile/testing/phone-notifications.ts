// Stands in for expo-notifications: it keeps what is scheduled, and lets a test tap it.
import type { NotificationRequest, NotificationRequestInput } from 'expo-notifications';

type Listener = (response: { notification: { request: NotificationRequest } }) => void;

const tapListeners = new Set<Listener>();
let lastId = 0;

export const phone = {
  allows: true,
  timesAsked: 0,
  scheduled: [] as NotificationRequest[],
  tap: (request: NotificationRequest) =>
    tapListeners.forEach((listener) => listener({ notification: { request } })),
};

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const nothing = () => undefined;
export const setNotificationHandler = nothing;
export const setNotificationChannelAsync = nothing;
export const getLastNotificationResponse = nothing;
export const clearLastNotificationResponse = nothing;
export const dismissAllNotificationsAsync = nothing;
export const addNotificationReceivedListener = () => ({ remove: nothing });
export const getAllScheduledNotificationsAsync = async () => phone.scheduled;

/** As Android 13 and later answer: "denied" also before the user has been asked. */
export async function getPermissionsAsync() {
  const granted = phone.allows && phone.timesAsked > 0;
  return { status: granted ? 'granted' : 'denied', granted, canAskAgain: true };
}

export function requestPermissionsAsync() {
  phone.timesAsked++;
  return getPermissionsAsync();
}

export function addNotificationResponseReceivedListener(listener: Listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}

export async function scheduleNotificationAsync(request: NotificationRequestInput) {
  phone.scheduled = [
    ...phone.scheduled,
    { ...request, identifier: String(++lastId) } as NotificationRequest,
  ];
}

export async function cancelScheduledNotificationAsync(id: string) {
  phone.scheduled = phone.scheduled.filter(({ identifier }) => identifier !== id);
}
