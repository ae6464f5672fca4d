import type { PropsWithChildren } from 'react';
import { Column } from './layout';
import { Text } from './Text';

/** A large title at the top of a screen's content. `children` are the text below it. */
export function PageTitle({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap="xxs">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </Column>
  );
}
