import { Linking, Platform } from 'react-native';
import { openDirections } from './directions';

const DESTINATION = { lat: 60.18, lng: 24.91, name: 'Tea & Co (Töölö)' };

it("opens the phone's maps app with an encoded label", async () => {
  await openDirections(DESTINATION);
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'maps://?daddr=60.18,24.91&q=Tea%20%26%20Co%20T%C3%B6%C3%B6l%C3%B6',
      android: 'geo:0,0?q=60.18,24.91(Tea%20%26%20Co%20T%C3%B6%C3%B6l%C3%B6)',
    }),
  );
});

it('falls back to the browser without a maps app', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Could not open URL'));
  await openDirections(DESTINATION);
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://www.google.com/maps/dir/?api=1&destination=60.18,24.91');
});
