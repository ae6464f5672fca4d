import { Linking, Platform } from 'react-native';
import type { PlatformServices } from '../services';

export const openDirections: PlatformServices['openDirections'] = async ({ lat, lng, name }) => {
  const destination = `${lat},${lng}`;
  // A parenthesis would end the label of a `geo:` URI.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  const appUrl =
    Platform.OS === 'ios' ? `maps://?daddr=${destination}&q=${label}` : `geo:0,0?q=${destination}(${label})`;
  try {
    await Linking.openURL(appUrl);
  } catch {
    // The phone has no maps app.
    await Linking.openURL(`https://www.google.com/maps/dir/?api=1&destination=${destination}`);
  }
};
