import type { PropsWithChildren } from 'react';
import { Row } from './layout';
import { Text } from './Text';

/** `children` sit at the far end of the title's line. */
export function SectionHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Row gap="sm" justify="space-between">
      <Text role="heading" variant="section">
        {title}
      </Text>
      {children}
    </Row>
  );
}
