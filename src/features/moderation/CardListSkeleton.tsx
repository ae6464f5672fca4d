import type { PropsWithChildren } from 'react';
import { Card } from '@/components/Card';
import { Column } from '@/components/layout';
import { SkeletonRows } from '@/components/Skeleton';

const CARD_COUNT = 3;

/** The shape of cards that each hold a `ListRow`, with `children` below it. */
export function CardListSkeleton({ children }: PropsWithChildren) {
  return (
    <Column gap="sm">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <SkeletonRows count={1} />
          {children}
        </Card>
      ))}
    </Column>
  );
}
