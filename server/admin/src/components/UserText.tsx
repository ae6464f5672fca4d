import { Text } from '@mantine/core';

/** A member's own words, with their line breaks and writing direction. */
export function UserText({ children }: { children: string }) {
  if (!children) return null;
  return (
    <Text dir="auto" style={{ whiteSpace: 'pre-wrap' }}>
      {children}
    </Text>
  );
}
