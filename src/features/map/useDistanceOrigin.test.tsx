import { screen } from '@testing-library/react-native';
import { Text } from '@/components/Text';
import { renderScreen } from '@test/renderScreen';
import { setDistanceOrigin, useDistanceOrigin } from './useDistanceOrigin';

function OriginText() {
  return <Text>{JSON.stringify(useDistanceOrigin())}</Text>;
}

it("rounds the phone's position to three decimals", async () => {
  const requestPosition = async () => ({ position: { lat: 60.170512, lng: 24.943499, accuracyMeters: 5 } });

  await renderScreen(OriginText, { services: { location: { requestPosition } } });

  expect(await screen.findByText('{"lat":60.171,"lng":24.943}')).toBeOnTheScreen();
});

it('does not prompt for permission', async () => {
  const { services } = await renderScreen(OriginText, {
    services: { location: { getPermission: async () => 'undetermined' } },
  });

  expect(services.location.requestPosition).not.toHaveBeenCalled();
});

it('discards the stored position once permission is denied', async () => {
  setDistanceOrigin({ lat: 60.17, lng: 24.94 });

  await renderScreen(OriginText, { services: { location: { getPermission: async () => 'denied' } } });

  expect(await screen.findByText('{}')).toBeOnTheScreen();
});
