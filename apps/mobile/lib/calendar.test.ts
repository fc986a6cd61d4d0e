import { Platform } from 'react-native';
import { addToCalendar } from './calendar';

// expo-calendar's own JavaScript runs here, over a stand-in that checks what its native code checks.
const mockPhone = { hasAccess: false, opened: [] as unknown[] };
jest.mock('expo-calendar/build/ExpoCalendar', () => ({
  __esModule: true,
  default: {
    requestCalendarPermissionsAsync: async () => ({ granted: (mockPhone.hasAccess = true) }),
    async createEventInCalendarAsync(event: unknown) {
      const { OS, Version } = jest.requireActual('react-native').Platform;
      if (OS === 'ios' && parseInt(Version) < 17 && !mockPhone.hasAccess)
        throw new Error('CALENDAR permission is required to do this operation.');
      mockPhone.opened.push(event);
    },
  },
}));

const texts = { title: 'Visit: Aram Petrosyan', notes: 'Patient: Davit', location: 'Heart Centre' };
const [start, end] = ['2027-01-07T11:00:00.000Z', '2027-01-07T11:30:00.000Z'];

test.each([
  ['16.7', Platform.OS === 'ios'],
  ['17.0', false],
])('version %s opens the system’s form; asks for access: %s', async (version, asks) => {
  Object.assign(mockPhone, { hasAccess: false, opened: [] });
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  await addToCalendar({ fileName: 'visit.ics', text: '', event: { ...texts, start, end } });
  expect(mockPhone).toEqual({
    hasAccess: asks,
    opened: [{ ...texts, startDate: start, endDate: end }],
  });
});
