import { Box, Group, SimpleGrid, Skeleton, Stack, Text, VisuallyHidden } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { listWeeklyTotals, type WeeklyTotal } from '../../api/generated';
import { QueryView } from '../../components/QueryView.tsx';
import { SectionCard } from '../../components/Section.tsx';
import { getColor } from '../../design/colors.ts';
import { formatDate } from '../../lib/dates.ts';

const MAX_BAR_HEIGHT = 110;
const MIN_BAR_HEIGHT = 3;
const COUNT_LABEL_HEIGHT = 22;
/** A narrow window has room for only the latest weeks. */
const NARROW_WEEK_COUNT = 4;

const SERIES = [
  { key: 'planCount', label: 'Plans', color: getColor('brand') },
  { key: 'checkinCount', label: 'Check-ins', color: getColor('text') },
] as const;

function Legend() {
  return (
    <Group aria-hidden gap="sm" fz="sm">
      {SERIES.map(({ label, color }) => (
        <Group key={label} gap={6}>
          <Box w={10} h={10} bdrs={3} bg={color} />
          {label}
        </Group>
      ))}
    </Group>
  );
}

interface WeekBarsProps {
  week: WeeklyTotal;
  label: string;
  maxCount: number;
  isRecent: boolean;
}

function WeekBars({ week, label, maxCount, isRecent }: WeekBarsProps) {
  return (
    <Stack role="listitem" visibleFrom={isRecent ? undefined : 'md'} gap={6} align="center">
      <Group gap={4} align="end" wrap="nowrap" h={MAX_BAR_HEIGHT + COUNT_LABEL_HEIGHT}>
        {SERIES.map((series) => {
          const count = week[series.key];
          const height = Math.max((count / maxCount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
          return (
            <Stack key={series.key} gap={2} align="center">
              <Text size="xs" fw={700} c={count === 0 ? 'dimmed' : undefined}>
                <VisuallyHidden>{series.label}: </VisuallyHidden>
                {count}
              </Text>
              <Box w={24} h={height} bdrs={6} bg={count === 0 ? getColor('border') : series.color} />
            </Stack>
          );
        })}
      </Group>
      <Text size="xs" c="dimmed">
        {label}
      </Text>
    </Stack>
  );
}

function WeeklyChart({ weeks }: { weeks: WeeklyTotal[] }) {
  const maxCount = Math.max(1, ...weeks.flatMap(({ planCount, checkinCount }) => [planCount, checkinCount]));
  return (
    <SectionCard title="Week by week" trailing={<Legend />}>
      <SimpleGrid role="list" cols={{ base: NARROW_WEEK_COUNT, md: weeks.length }} spacing="xs">
        {weeks.map((week, index) => (
          <WeekBars
            key={week.weekStart}
            week={week}
            label={week === weeks.at(-1) ? 'This week' : formatDate(week.weekStart, 'd MMM')}
            maxCount={maxCount}
            isRecent={index >= weeks.length - NARROW_WEEK_COUNT}
          />
        ))}
      </SimpleGrid>
      <Text size="sm" c="dimmed">
        A plan is a member saying “I'm going”. A check-in is a member arriving for a meetup or an event. Who they are
        stays private.
      </Text>
    </SectionCard>
  );
}

export function WeeklyTotals({ placeId: id }: { placeId: string }) {
  const query = useQuery({ queryKey: ['listWeeklyTotals', id], queryFn: () => listWeeklyTotals({ path: { id } }) });
  return (
    <QueryView query={query} skeleton={<Skeleton h={264} radius="lg" />}>
      {({ weeks }) => <WeeklyChart weeks={weeks} />}
    </QueryView>
  );
}
