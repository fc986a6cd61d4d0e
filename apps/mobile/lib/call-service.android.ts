import BackgroundService from 'react-native-background-actions';
import type { CallService } from './call-service';
import { i18n } from './i18n';

/**
 * A foreground service, declared in app.config.ts. Without one, Android silences the microphone of
 * an app in the background, and React Native stops its timers.
 */
export function createCallService(): CallService {
  let hasStarted = false;
  let stop = (): void => undefined;
  // The service lasts as long as its task. Stopping it from outside could come before it has shown
  // its notification, for which Android kills the app.
  const stopped = new Promise<void>((resolve) => (stop = resolve));

  function start(): void {
    if (hasStarted) return;
    hasStarted = true;
    // If Android refuses, the call goes on in the foreground.
    BackgroundService.start(() => stopped, {
      taskName: 'call',
      taskTitle: i18n.t('call.service.title'),
      taskDesc: i18n.t('call.service.body'),
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      foregroundServiceType: ['microphone'],
    }).catch(() => undefined);
  }

  return { start, stop };
}
