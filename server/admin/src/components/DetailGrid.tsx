import { SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';

export function DetailGrid({ valueByLabel }: { valueByLabel: Record<string, ReactNode> }) {
  return (
    <SimpleGrid minColWidth="11rem" autoFlow="auto-fit">
      {Object.entries(valueByLabel).map(([label, value]) => (
        <div key={label}>
          <Text size="sm" c="dimmed">
            {label}
          </Text>
          <Text fw={700}>{value}</Text>
        </div>
      ))}
    </SimpleGrid>
  );
}
