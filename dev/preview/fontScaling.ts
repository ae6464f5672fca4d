import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type ScaledSize, type TextProps } from 'react-native';
import { useDeviceStore } from './deviceStore';

/** What `forwardRef` returns, as for the text components of react-native-web. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  if (!fontSize || props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  return {
    ...props,
    style: [props.style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }],
  };
}

/** react-native-web has no text size setting. This applies the device's `fontScale` as a phone does, at start-up. */
export function applyFontScale(): void {
  const { fontScale } = useDeviceStore.getState();
  useDeviceStore.subscribe((device) => {
    if (device.fontScale !== fontScale) location.reload();
  });
  if (fontScale === 1) return;

  const getDimensions = Dimensions.get.bind(Dimensions);
  const setFontScale = (size: ScaledSize) => Object.assign(size, { fontScale });
  Dimensions.get = (name) => setFontScale(getDimensions(name));
  Dimensions.addEventListener('change', ({ window }) => setFontScale(window));

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
