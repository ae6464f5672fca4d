import type { ComponentProps } from 'react';
import { Text } from './Text';

/** A small secondary line. Without text, it takes no space. */
export function Subtitle(props: Omit<ComponentProps<typeof Text>, 'variant' | 'color'>) {
  return props.children ? <Text variant="small" color="textSecondary" {...props} /> : null;
}
