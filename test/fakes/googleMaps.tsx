import { useImperativeHandle, type PropsWithChildren, type Ref } from 'react';
import { View } from 'react-native';

/* Replaces react-native-maps, which needs its native module at import. */

export const PROVIDER_GOOGLE = 'google';

export const mapCommands = {
  getCamera: jest.fn(),
  getMapBoundaries: jest.fn(),
  setCamera: jest.fn(),
  animateCamera: jest.fn(),
};

export default function GoogleMap({ ref, ...props }: PropsWithChildren<{ ref: Ref<typeof mapCommands> }>) {
  useImperativeHandle(ref, () => mapCommands);
  return <View testID="googleMap" {...props} />;
}

export function Marker(props: PropsWithChildren) {
  return <View testID="googleMapMarker" {...props} />;
}

export function Circle(props: object) {
  return <View testID="googleMapCircle" {...props} />;
}
