import { after, HOUR_MS } from '@portal/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from './i18n';
import { LOCAL_TOKEN, type PushGateway, type PushTarget } from './push-types';
import { createQueue } from './queue';

const CHANNEL = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function targetOf({ content }: Notifications.NotificationRequest): PushTarget {
  return {
    targetRoute: String(content.data?.targetRoute),
    personId: String(content.data?.personId),
  };
}

const enqueue = createQueue();

/** Changes run in order, so that a sign-out cannot be overtaken by the scheduling before it. */
function inOrder(change: () => Promise<void>): Promise<void> {
  // The inbox has every reminder, also one that the phone refuses to schedule.
  return enqueue(change).catch(() => undefined);
}

async function cancel(isUnwanted: (personId: string) => boolean): Promise<void> {
  for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
    if (isUnwanted(targetOf(request).personId ?? ''))
      await Notifications.cancelScheduledNotificationAsync(request.identifier);
  }
}

const ANDROID_14 = 34;

/**
 * From Android 14, exact alarms are off until the user allows them, which no library call can
 * check. An inexact one can be an hour late, so it is set an hour early.
 */
function alarmFor(at: Date): Date {
  const mayBeLate = Platform.OS === 'android' && Platform.Version >= ANDROID_14;
  const early = after(at, -HOUR_MS);
  return mayBeLate && early > new Date() ? early : at;
}

/** Closing the system's question brings the app to the front, which registers again. */
let hasAsked = false;

export const pushGateway: PushGateway = {
  async register() {
    // Android asks for permission only once there is a channel.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: i18n.t('inbox.push.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    const known = await Notifications.getPermissionsAsync();
    // Android 13 reports "denied" before it has ever asked, so the status cannot decide.
    const shouldAsk = !known.granted && known.canAskAgain && !hasAsked;
    hasAsked ||= shouldAsk;
    const { granted } = shouldAsk ? await Notifications.requestPermissionsAsync() : known;
    return granted ? LOCAL_TOKEN : null;
  },

  onMessage(handler) {
    function open({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      handler({ ...targetOf(notification.request), opened: true });
    }
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) open(launchedBy);
    const listeners = [
      Notifications.addNotificationResponseReceivedListener(open),
      Notifications.addNotificationReceivedListener(({ request }) =>
        handler({ ...targetOf(request), opened: false }),
      ),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  },

  mirror: (personId, reminders) =>
    inOrder(async () => {
      await cancel((whose) => whose === personId);
      for (const { at, title, body, ...data } of reminders) {
        await Notifications.scheduleNotificationAsync({
          content: { title, body, data },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: alarmFor(at),
            channelId: CHANNEL,
          },
        });
      }
    }),

  keepOnly: (personIds) =>
    inOrder(async () => {
      await cancel((whose) => !personIds.includes(whose));
      if (personIds.length === 0) await Notifications.dismissAllNotificationsAsync();
    }),
};
