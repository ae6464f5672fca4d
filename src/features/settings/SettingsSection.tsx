import type { PropsWithChildren } from 'react';
import { Column } from '@/components/layout';
import { Text } from '@/components/Text';
import { spacing } from '@/design/tokens';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column style={{ paddingTop: spacing.xs }}>
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      {children}
    </Column>
  );
}
