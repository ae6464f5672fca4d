import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Linking } from 'react-native';
import type { PlatformServices } from '../services';
import { socketPushGateway } from '../socketPushGateway';
import { resolveApiUrl } from './apiUrl';
import { addCalendarEntry } from './calendar';
import { openDirections } from './directions';
import { deleteLocalFiles } from './localFiles';
import { location } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeMapView } from './NativeMapView';
import { network } from './network';
import { photoLibrary } from './photoLibrary';
import { reminders } from './reminders';
import { shareSheet } from './shareSheet';
import { tokenStorage } from './tokenStorage';

export const nativeServices: PlatformServices = {
  apiUrl: resolveApiUrl(Constants.expoConfig ?? {}),
  MapView: NativeMapView,
  DateTimePicker: NativeDateTimePicker,
  tokenStorage,
  keyValueStorage: AsyncStorage,
  network,
  location,
  photoLibrary,
  shareSheet,
  reminders,
  pushGateway: socketPushGateway,
  addCalendarEntry,
  openDirections,
  deleteLocalFiles,
  openSettings: () => Linking.openSettings(),
};
