import type { CalendarFile } from '@portal/contract';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar';
import { Platform } from 'react-native';

/** From this version, as on Android, the system's form needs no access to the calendar. */
const IOS_17 = 17;

/** Opens the system's own form for a new event. iOS's share sheet does not offer Calendar. */
export async function addToCalendar({ event }: CalendarFile): Promise<void> {
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < IOS_17)
    await requestCalendarPermissionsAsync();
  const { start, end, ...texts } = event;
  await createEventInCalendarAsync({
    ...texts,
    startDate: new Date(start),
    endDate: new Date(end),
  });
}
