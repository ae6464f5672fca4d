import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { buildPermission } from '@test/builders/permission';
import { addCalendarEntry } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const startsAt = new Date('2027-01-14T08:30:00Z');
const endsAt = new Date('2027-01-14T09:30:00Z');
const details = { title: 'Meet Aino', timeZone: 'Europe/Helsinki', location: 'Café Regatta' };

function setSystemVersion(version: string) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

it('opens the editor without asking for permission', async () => {
  setSystemVersion('17.0');
  expect(await addCalendarEntry({ ...details, startsAt, endsAt })).toBe('opened');
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({ ...details, startDate: startsAt, endDate: endsAt });
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  { granted: true, expected: 'opened' },
  { granted: false, expected: Platform.select({ ios: 'permission_denied', android: 'opened' }) },
])('returns $expected on system version 16 when granted is $granted', async ({ granted, expected }) => {
  setSystemVersion('16.4');
  jest.mocked(requestCalendarPermissionsAsync).mockResolvedValue(buildPermission({ granted }));
  expect(await addCalendarEntry({ ...details, startsAt, endsAt })).toBe(expected);
});
