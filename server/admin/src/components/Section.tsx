import { Group, Paper, Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface SectionProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps) {
  return (
    <Stack component="section" aria-label={title} gap="sm">
      <Group justify="space-between" gap="xs">
        <Title order={2}>{title}</Title>
        {trailing}
      </Group>
      {children}
    </Stack>
  );
}

export function SectionCard(props: SectionProps) {
  return (
    <Paper withBorder p="md">
      <Section {...props} />
    </Paper>
  );
}
