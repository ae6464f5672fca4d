import { createContext, use, type ComponentType } from 'react';
import type { Coordinates, MemberNotification } from '@/api/generated';
import type { MapViewProps } from './mapView';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Encrypted by the system. No token is stored anywhere else. */
export interface TokenStorage {
  readToken: () => Promise<string | null>;
  /** `null` deletes the token. */
  writeToken: (token: string | null) => Promise<void>;
  readTokensToRevoke: () => Promise<string[]>;
  writeTokensToRevoke: (tokens: string[]) => Promise<void>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current state, then on each change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Position extends Coordinates {
  accuracyMeters: number;
}

export type PositionPrecision = 'approximate' | 'precise';
/** Only a `precise` position can fail with `approximate_only`. */
export type PositionFailure = 'permission_denied' | 'approximate_only' | 'unavailable' | 'timeout';
export type PositionResult = { position: Position; failure?: never } | { position?: never; failure: PositionFailure };

export interface LocationService {
  /** Never prompts. */
  getPermission: () => Promise<PermissionStatus>;
  /** Never prompts. For a read that the member has not asked for. */
  getPosition: (precision: PositionPrecision) => Promise<PositionResult>;
  /** Prompts for permission if needed, and on Android to turn location services on. */
  requestPosition: (precision: PositionPrecision) => Promise<PositionResult>;
}

export interface PhotoLibrary {
  /** Returns the local URIs of resized JPEGs, or none if the member cancels. */
  pickPhotos: (maxCount: number) => Promise<string[]>;
  /** The multipart body of `POST /media` for a URI from `pickPhotos`. */
  buildUploadBody: (uri: string) => Promise<FormData>;
}

export interface CalendarEntry {
  title: string;
  startsAt: Date;
  endsAt: Date;
  timeZone: string;
  location: string;
  notes?: string;
}

export interface ShareSheet {
  shareText: (text: string) => Promise<void>;
  /** Downloads `url`, then offers the file for saving or sending. */
  shareDownload: (download: { url: string; headers: Record<string, string>; fileName: string }) => Promise<void>;
}

export interface Reminder {
  id: string;
  title: string;
  body: string;
  firesAt: Date;
  /** The deep-link path that a tap opens, such as `/meetup/<id>`. */
  path: string;
}

export interface ReminderService {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Makes `reminders` the only scheduled ones. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
  /** Removes every reminder, including those that have been delivered. */
  clearReminders: () => Promise<void>;
  /** Reports the path of a tapped reminder, including the one that launched the app. */
  onOpen: (listener: (path: string) => void) => Unsubscribe;
}

export interface PushGateway {
  register: (token: string) => Promise<void>;
  onReceive: (listener: (notification: MemberNotification) => void) => Unsubscribe;
}

/** Shown while mounted. By `mode`, values are `YYYY-MM-DD`, `HH:mm` or `YYYY-MM-DDTHH:mm`, so no time zone applies. */
export interface DateTimePickerProps {
  mode: 'date' | 'time' | 'datetime';
  title: string;
  initialValue: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** Everything that the app takes from the device. An entry point passes one implementation to `<App>`. */
export interface PlatformServices {
  apiUrl: string;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  network: NetworkStatus;
  location: LocationService;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  reminders: ReminderService;
  pushGateway: PushGateway;
  /** Opens the calendar's own editor with `entry` filled in. */
  addCalendarEntry: (entry: CalendarEntry) => Promise<'opened' | 'permission_denied'>;
  openDirections: (destination: Coordinates & { name: string }) => Promise<void>;
  /** Deletes picked photos and downloads. */
  deleteLocalFiles: () => void;
  openSettings: () => Promise<void>;
}

export const ServicesContext = createContext<PlatformServices | null>(null);

export function useServices(): PlatformServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
