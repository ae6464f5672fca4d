import { Paper, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IconTile } from './IconTile.tsx';

export interface EmptyStateProps {
  icon: IconType;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <Paper withBorder px="md" py={44}>
      <Stack align="center" ta="center" gap="sm">
        <IconTile icon={icon} tone="brand" size={64} />
        <div role="status">
          <Text size="lg" fw={800}>
            {title}
          </Text>
          <Text c="dimmed" maw={420}>
            {message}
          </Text>
        </div>
        {action}
      </Stack>
    </Paper>
  );
}
