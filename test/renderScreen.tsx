import { createNavigationContainerRef, NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync, userEvent, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { useSocketConnection } from '@/api/useSocketConnection';
import { AppProviders } from '@/AppProviders';
import { SheetProvider } from '@/components/SheetProvider';
import { AccountGate } from '@/features/account/AccountGate';
import { API_URL } from './api';
import { advanceTime, setUpDevice, type DeviceOptions } from './device';

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return null;
}

function SocketConnection() {
  useSocketConnection(API_URL);
  return null;
}

/**
 * Renders a screen, or any component, inside the app's providers and on top of an empty previous screen.
 * Going back removes it. Navigation to any other route leaves it in place and calls `onNavigate(name, params)`.
 */
export async function renderScreen<Params extends object | undefined = undefined>(
  Component: ComponentType<{ route: { params: Params } }>,
  { params, ...options }: DeviceOptions & { params?: NoInfer<Params> } = {},
) {
  const device = await setUpDevice(options);
  const navigationRef = createNavigationContainerRef();
  const onNavigate = jest.fn<void, [name: string, params?: object]>();

  function recordNavigation({ type, payload }: NavigationAction) {
    const { name = type, params: routeParams } = (payload ?? {}) as { name?: string; params?: object };
    if (routeParams) onNavigate(name, routeParams);
    else onNavigate(name);
  }

  const { unmountAsync } = await renderAsync(
    <AppProviders services={device.services}>
      {!options.isSignedOut && <SocketConnection />}
      <AccountGate>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ index: 1, routes: [{ name: 'Previous' }, { name: 'Current', params }] }}
          onUnhandledAction={recordNavigation}
        >
          <SheetProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Previous" component={PreviousScreen} />
              <Stack.Screen name="Current" component={Component as ComponentType} />
            </Stack.Navigator>
          </SheetProvider>
        </NavigationContainer>
      </AccountGate>
    </AppProviders>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), { interval: 1 });
  await advanceTime(0);

  return {
    ...device,
    user: userEvent.setup(),
    onNavigate,
    hasGoneBack: () => !navigationRef.canGoBack(),
    unmount: unmountAsync,
  };
}
