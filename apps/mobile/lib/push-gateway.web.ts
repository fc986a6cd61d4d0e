import { LOCAL_TOKEN, type PushGateway, type PushMessage } from './push-types';

/** A longer delay would overflow, and fire at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const handlers = new Set<(message: PushMessage) => void>();
const timersByPerson = new Map<string, ReturnType<typeof setTimeout>[]>();

/** A browser gets its reminders inside the app, while its tab is open. */
export const pushGateway: PushGateway = {
  register: async () => (globalThis.Notification?.permission === 'denied' ? null : LOCAL_TOKEN),
  onMessage(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
  async mirror(personId, reminders) {
    timersByPerson.get(personId)?.forEach(clearTimeout);
    const timers = reminders.map(({ at, targetRoute }) =>
      setTimeout(
        () => handlers.forEach((handler) => handler({ targetRoute, personId, opened: false })),
        Math.min(at.getTime() - Date.now(), LONGEST_TIMER_MS),
      ),
    );
    timersByPerson.set(personId, timers);
  },
  async keepOnly(personIds) {
    for (const [personId, timers] of timersByPerson) {
      if (!personIds.includes(personId)) timers.forEach(clearTimeout);
    }
  },
};
