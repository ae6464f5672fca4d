import { Group, Text } from '@mantine/core';
import logoUrl from '../../../web/static/logo.svg';
import { getColor } from '../design/colors.ts';

export function Logo() {
  return (
    <Group gap={10} wrap="nowrap">
      <img src={logoUrl} alt="" width={36} height={36} />
      <Text fz="xl" fw={800} lts="-0.03em">
        Same
        <Text span inherit c={getColor('brand-text')}>
          spot
        </Text>
      </Text>
    </Group>
  );
}
