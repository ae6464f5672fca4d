import { renderAsync, userEvent } from '@testing-library/react-native';
import { App } from '@/App';
import { advanceTime, setUpDevice, type DeviceOptions } from './device';

/** Renders the whole app. It loads every feature, so prefer `renderScreen` for a test of one screen. */
export async function renderApp(options: DeviceOptions = {}) {
  const device = await setUpDevice(options);
  const { unmountAsync } = await renderAsync(<App services={device.services} />);
  await advanceTime(0);
  return { ...device, user: userEvent.setup(), unmount: unmountAsync };
}
