import { create } from 'zustand';
import { CENTRAL_HELSINKI, STORAGE_KEYS, type DeviceLogEntry, type DeviceState } from './deviceState';

const DEFAULT_STATE: DeviceState = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
  hasSystemBars: false,
  fontScale: 1,
  isOffline: false,
  position: CENTRAL_HELSINKI,
  locationAccess: 'precise',
  calendarPermission: 'granted',
  reminderPermission: 'undetermined',
  reminders: [],
  openedReminderPath: null,
  testNotificationCount: 0,
  log: [],
};

function readOverrides(): Partial<DeviceState> {
  return JSON.parse(sessionStorage.getItem(STORAGE_KEYS.device) ?? '{}') as Partial<DeviceState>;
}

export const useDeviceStore = create<DeviceState>(() => ({ ...DEFAULT_STATE, ...readOverrides() }));

// The panel and the phone's frame share the tab's storage, and each receives this event for the other's writes.
window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEYS.device) useDeviceStore.setState(readOverrides());
});

export function updateDevice(changes: Partial<DeviceState>): void {
  sessionStorage.setItem(STORAGE_KEYS.device, JSON.stringify({ ...readOverrides(), ...changes }));
  useDeviceStore.setState(changes);
}

export function appendDeviceLog(type: DeviceLogEntry['type'], text: string): void {
  updateDevice({ log: [...useDeviceStore.getState().log, { type, text }] });
}
