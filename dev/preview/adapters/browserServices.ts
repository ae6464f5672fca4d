import type { PlatformServices } from '@/platform/services';
import { appendDeviceLog, useDeviceStore } from '../deviceStore';
import { BrowserMapView } from '../map/BrowserMapView';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { location } from './location';
import { network } from './network';
import { photoLibrary } from './photoLibrary';
import { pushGateway } from './pushGateway';
import { reminders } from './reminders';
import { shareSheet } from './shareSheet';
import { keyValueStorage, tokenStorage } from './storage';

export const browserServices: PlatformServices = {
  apiUrl: useDeviceStore.getState().apiUrl,
  MapView: BrowserMapView,
  DateTimePicker: BrowserDateTimePicker,
  tokenStorage,
  keyValueStorage,
  network,
  location,
  photoLibrary,
  shareSheet,
  reminders,
  pushGateway,
  async addCalendarEntry(entry) {
    if (useDeviceStore.getState().calendarPermission === 'denied') return 'permission_denied';
    appendDeviceLog('calendar', `${entry.title}, ${entry.startsAt.toISOString()}, ${entry.location}`);
    return 'opened';
  },
  openDirections: async ({ name, lat, lng }) => appendDeviceLog('directions', `${name} (${lat}, ${lng})`),
  // The preview writes no files.
  deleteLocalFiles: () => undefined,
  openSettings: async () => appendDeviceLog('settings', 'Opened the system settings'),
};
