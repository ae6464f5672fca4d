import type { ComponentProps } from 'react';
import { Hint } from '@/components/Hint';
import { Column } from '@/components/layout';
import { SCREEN_GUTTER, spacing } from '@/design/tokens';

/** A `Hint` as the header of a `PagedList`. */
export function ListHint(props: ComponentProps<typeof Hint>) {
  return (
    <Column style={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.md }}>
      <Hint {...props} />
    </Column>
  );
}
