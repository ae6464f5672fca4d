import { screen } from '@testing-library/react-native';
import { Text } from '@/components/Text';
import { setAppState } from '@test/appState';
import { advanceTime } from '@test/device';
import { renderScreen } from '@test/renderScreen';
import { savePosition, useDistanceOrigin } from './useDistanceOrigin';

const LISBON = { lat: 38.72, lng: -9.13, accuracyMeters: 5 };

const denyPermission = async () => ({ failure: 'permission_denied' }) as const;

function OriginText() {
  return <Text>{JSON.stringify(useDistanceOrigin())}</Text>;
}

it("rounds the phone's position to three decimals", async () => {
  const getPosition = async () => ({ position: { lat: 60.170512, lng: 24.943499, accuracyMeters: 5 } });

  await renderScreen(OriginText, { services: { location: { getPosition } } });

  expect(await screen.findByText('{"lat":60.171,"lng":24.943}')).toBeOnTheScreen();
});

it('stores only the rounded position', async () => {
  const getPosition = async () => ({ position: { lat: 60.170512, lng: 24.943499, accuracyMeters: 5 } });

  const { services } = await renderScreen(OriginText, { services: { location: { getPosition } } });

  const { state } = JSON.parse(await services.keyValueStorage.getItem('distanceOrigin'));
  expect(state).toEqual({ origin: { lat: 60.171, lng: 24.943 } });
});

it('does not prompt for permission', async () => {
  const { services } = await renderScreen(OriginText);

  expect(services.location.requestPosition).not.toHaveBeenCalled();
});

it('discards the stored position once permission is denied', async () => {
  savePosition({ lat: 60.17, lng: 24.94 });

  await renderScreen(OriginText, { services: { location: { getPosition: denyPermission } } });

  expect(await screen.findByText('{}')).toBeOnTheScreen();
});

it('reads the position again when the app returns from the background', async () => {
  const { services } = await renderScreen(OriginText);
  await setAppState('background');
  await advanceTime(5 * 60_000);
  services.location.getPosition.mockResolvedValue({ position: LISBON });

  await setAppState('active');

  expect(await screen.findByText('{"lat":38.72,"lng":-9.13}')).toBeOnTheScreen();
});

it('reads the position as soon as permission is granted in Settings', async () => {
  const { services } = await renderScreen(OriginText, {
    services: { location: { getPosition: jest.fn(denyPermission) } },
  });
  await setAppState('background');
  services.location.getPosition.mockResolvedValue({ position: LISBON });

  await setAppState('active');

  expect(await screen.findByText('{"lat":38.72,"lng":-9.13}')).toBeOnTheScreen();
});
