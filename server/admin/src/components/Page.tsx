import { Anchor, Box, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoChevronBack } from 'react-icons/io5';
import { Link } from 'react-router';
import classes from './Page.module.css';

interface PageProps {
  title: string;
  subtitle: string;
  parent?: { label: string; path: string };
  leading?: ReactNode;
  tags?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, parent, leading, tags, actions, children }: PageProps) {
  useDocumentTitle(`${title} · Samespot console`);
  return (
    <Stack gap="md">
      {parent && (
        <Anchor component={Link} to={parent.path} c="dimmed" size="sm" w="fit-content">
          <Group gap={4}>
            <IoChevronBack aria-hidden /> {parent.label}
          </Group>
        </Anchor>
      )}
      <Group gap="sm" mb={6}>
        {leading}
        <Box flex="1 1 12rem">
          <Group gap={10}>
            <Title className={classes.title}>{title}</Title>
            {tags}
          </Group>
          <Text c="dimmed">{subtitle}</Text>
        </Box>
        {actions && (
          <Group className={classes.actions} gap="xs">
            {actions}
          </Group>
        )}
      </Group>
      {children}
    </Stack>
  );
}
