import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { createElement, type ComponentType } from 'react';
import { Appearance } from 'react-native';
import { mockApi } from '@test/api';
import { advanceTime, setUpDevice } from '@test/device';
import '../index';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));
jest.mock('expo-notifications', () => jest.requireActual('@test/fakes/notifications'));
jest.mock('expo-secure-store');
jest.mock('expo-splash-screen');
jest.mock('react-native-maps', () => jest.requireActual('@test/fakes/googleMaps'));

// The entry point runs at import, and the record of its calls is cleared before each test.
const RootComponent = jest.mocked(registerRootComponent).mock.lastCall?.[0] as ComponentType;
const wasSplashScreenHeld = jest.mocked(SplashScreen.preventAutoHideAsync).mock.calls.length > 0;

async function launchApp(storedToken: Promise<string | null>) {
  await setUpDevice({});
  mockApi('registerPushToken', undefined);
  jest
    .mocked(SecureStore.getItemAsync)
    .mockImplementation(async (key) => (key === 'sessionToken' ? storedToken : null));
  await renderAsync(createElement(RootComponent));
  await advanceTime(0);
}

beforeEach(() => AsyncStorage.clear());

it('opens the tabs with a token from the secure store', async () => {
  await launchApp(Promise.resolve('token'));
  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});

it('holds the splash screen while the stored state loads', async () => {
  await launchApp(new Promise(() => {}));
  expect(wasSplashScreenHeld).toBe(true);
  expect(screen.toJSON()).toBeNull();
});

it('hides the splash screen at the first layout', async () => {
  await launchApp(Promise.resolve(null));
  fireEvent(screen.root, 'layout');
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('passes the stored appearance %s to the system as %s', async (mode, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await AsyncStorage.setItem('appearance', JSON.stringify({ state: { mode }, version: 1 }));
  await launchApp(Promise.resolve(null));
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
