import type { PropsWithChildren } from 'react';
import { Column } from '@/components/layout';
import { Text } from '@/components/Text';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column>
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      {children}
    </Column>
  );
}
