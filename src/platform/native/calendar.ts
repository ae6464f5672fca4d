import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { PlatformServices } from '../services';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
}

/** Uses the legacy API, whose editor opens without access to the member's calendars. */
export const addCalendarEntry: PlatformServices['addCalendarEntry'] = async ({ startsAt, endsAt, ...details }) => {
  if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) return 'permission_denied';
  await createEventInCalendarAsync({ ...details, startDate: startsAt, endDate: endsAt });
  return 'opened';
};
