import { Button, Skeleton, Stack } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoCloudOffline, IoCompass } from 'react-icons/io5';
import { getErrorCode, getErrorMessage } from '../api/errors.ts';
import { EmptyState } from './EmptyState.tsx';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

function PageSkeleton() {
  return (
    <Stack role="status" aria-label="Loading">
      <Skeleton h={34} w="40%" />
      <Skeleton h={14} w="25%" />
      <Skeleton h={240} radius="lg" />
      <Skeleton h={140} radius="lg" />
    </Stack>
  );
}

/** Loaded data stays on screen when a refresh fails. */
export function QueryView<Data>({ query, skeleton = <PageSkeleton />, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return skeleton;
  if (getErrorCode(query.error) === 'not_found') {
    return <EmptyState icon={IoCompass} title="There's nothing here" message={getErrorMessage(query.error)} />;
  }
  return (
    <EmptyState
      icon={IoCloudOffline}
      title="This didn't load"
      message={getErrorMessage(query.error)}
      action={<Button onClick={() => void query.refetch()}>Retry</Button>}
    />
  );
}
