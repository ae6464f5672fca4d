import { Badge } from '@mantine/core';
import { getToneProps, type Tone } from '../design/colors.ts';

export interface TagProps {
  label: string | number;
  tone?: Tone;
}

export function Tag({ label, tone = 'neutral' }: TagProps) {
  return (
    <Badge component="span" h={24} fz="xs" fw={700} tt="none" lts={0} flex="none" {...getToneProps(tone)}>
      {label}
    </Badge>
  );
}
