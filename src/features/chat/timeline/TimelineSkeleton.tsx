import { Column, Row } from '@/components/layout';
import { Skeleton } from '@/components/Skeleton';
import { radii } from '@/design/tokens';

const BUBBLE_SIZES = [
  { width: '70%', height: 62 },
  { width: '55%', height: 42 },
  { width: '45%', height: 42 },
  { width: '72%', height: 62 },
  { width: '60%', height: 42 },
] as const;

export function TimelineSkeleton() {
  return (
    <Column gap="sm" justify="flex-end" style={{ flexGrow: 1 }}>
      {BUBBLE_SIZES.map((size, index) => (
        <Row key={index} justify={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <Skeleton {...size} radius={radii.xl} />
        </Row>
      ))}
    </Column>
  );
}
