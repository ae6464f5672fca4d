// The e2e tests import this file in Node, so it imports nothing.

/** Keys in `sessionStorage`, which is separate for each tab and survives a reload. */
export const STORAGE_KEYS = { device: 'device', token: 'token', tokensToRevoke: 'tokensToRevoke', appPrefix: 'app:' };

/** `undetermined` becomes `precise` when the app prompts. `unavailable` and `timeout` have permission but no fix. */
export type LocationAccess = 'precise' | 'approximate' | 'undetermined' | 'denied' | 'unavailable' | 'timeout';

/** A request that a phone would hand to another app. */
export interface DeviceLogEntry {
  type: 'calendar' | 'share' | 'download' | 'directions' | 'settings';
  text: string;
}

/** The simulated phone, which the side panel and the e2e tests control. */
export interface DeviceState {
  apiUrl: string;
  hasSystemBars: boolean;
  /** The text size setting, where 2 is 200%. A change restarts the app. */
  fontScale: number;
  isOffline: boolean;
  position: { lat: number; lng: number };
  locationAccess: LocationAccess;
  calendarPermission: 'granted' | 'denied';
  reminderPermission: 'granted' | 'denied' | 'undetermined';
  reminders: { id: string; title: string; body: string; firesAt: string; path: string }[];
  /** Setting it acts as a tap on the reminder with this path. */
  openedReminderPath: string | null;
  /** Each increase pushes one test notification. */
  testNotificationCount: number;
  log: DeviceLogEntry[];
}

export const CENTRAL_HELSINKI = { lat: 60.171, lng: 24.943 };
export const LARGE_FONT_SCALE = 2;
