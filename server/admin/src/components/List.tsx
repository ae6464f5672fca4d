import { Box, Group, Paper, Skeleton, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoChevronForward } from 'react-icons/io5';
import { Link } from 'react-router';
import classes from './List.module.css';

const SKELETON_ROW_COUNT = 5;

interface ListRowProps {
  leading: ReactNode;
  title: ReactNode;
  subtitle: ReactNode;
  tags?: ReactNode;
  /** Makes the row a link. Such a row holds no other control. */
  path?: string;
  trailing?: ReactNode;
}

export function List({ children }: { children: ReactNode }) {
  return (
    <Paper component="ul" withBorder className={classes.list}>
      {children}
    </Paper>
  );
}

export function ListRow({ leading, title, subtitle, tags, path, trailing }: ListRowProps) {
  return (
    <Group component="li" className={classes.row} px="md" py="sm" gap="sm">
      {leading}
      <Box flex="1 1 10rem">
        <Group gap="xs">
          <Text component="div" fw={700}>
            {path ? (
              <Link to={path} className={classes.link}>
                {title}
              </Link>
            ) : (
              title
            )}
          </Text>
          {tags}
        </Group>
        <Text component="div" size="sm" c="dimmed" lineClamp={2}>
          {subtitle}
        </Text>
      </Box>
      <Group gap="xs" ml="auto" c="dimmed" fz="sm">
        {trailing}
        {path && <IoChevronForward aria-hidden size={18} />}
      </Group>
    </Group>
  );
}

export function ListSkeleton() {
  return (
    <div role="status" aria-label="Loading">
      <List>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <ListRow
            key={index}
            leading={<Skeleton w={48} h={48} radius="lg" />}
            title={<Skeleton w={160} h={14} mb="xs" />}
            subtitle={<Skeleton w="60%" h={10} />}
          />
        ))}
      </List>
    </div>
  );
}
