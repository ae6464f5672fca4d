import { StyleSheet } from 'react-native';
import type { PlaceDetail } from '@/api/generated';
import { Chip, ChipScroller } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/layout';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/design/tokens';
import { formatDayPhrase } from '@/features/plans/planLabels';
import { INTENT_STYLES } from '@/features/profiles/profileLabels';
import { formatDay } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import type { GoingFilters } from '../usePlaceDetail';

interface GoingSectionProps {
  place: PlaceDetail;
  filters: GoingFilters;
  onChange: (filters: GoingFilters) => void;
}

/** All days, then each day on which someone is going. `selectedDate` is listed even if nobody is. */
function listDayOptions({ goingCount, goingDays, timeZone }: PlaceDetail, selectedDate: string | undefined) {
  const countByDate = new Map(goingDays.map((day) => [day.date, day.goingCount]));
  if (selectedDate && !countByDate.has(selectedDate)) countByDate.set(selectedDate, 0);
  const dayOptions = [...countByDate]
    .sort(([firstDate], [secondDate]) => firstDate.localeCompare(secondDate))
    .map(([date, count]) => ({ date, name: formatDay(date, timeZone), count }));
  return [{ date: undefined, name: 'All', count: goingCount }, ...dayOptions];
}

export function GoingHeader({ place, filters: { date, intent }, onChange }: GoingSectionProps) {
  const dayOptions = listDayOptions(place, date);
  return (
    <Column gap="xxs" style={styles.header}>
      <SectionHeader title="Who's going">
        {intent && (
          <Chip
            role="checkbox"
            label={`${INTENT_STYLES[intent].label} only`}
            icon="close"
            isSelected
            onPress={() => onChange({ date })}
          />
        )}
      </SectionHeader>
      {dayOptions.length > 1 && (
        <ChipScroller>
          <Row role="radiogroup" aria-label="Going on" gap="xs">
            {dayOptions.map((option) => (
              <Chip
                key={option.name}
                role="radio"
                label={joinDetails(option.name, String(option.count))}
                isSelected={option.date === date}
                onPress={() => onChange({ date: option.date, intent })}
              />
            ))}
          </Row>
        </ChipScroller>
      )}
    </Column>
  );
}

export function GoingEmptyState({ place, filters: { date, intent }, onChange }: GoingSectionProps) {
  const mayHideMembers = intent !== undefined || (date !== undefined && place.goingCount > 0);
  const hasOwnPlan = place.ownPlans.some((plan) => date === undefined || plan.date === date);
  const subject = hasOwnPlan ? 'Nobody else' : 'Nobody';
  return (
    <EmptyState
      isCompact
      icon="people"
      title={date ? `${subject} ${formatDayPhrase(date, place.timeZone)} yet` : `${subject} yet`}
      message={
        hasOwnPlan
          ? "You're the first. Share this place to bring others along."
          : "Be the first: say when you're going, and people looking at this place will find you."
      }
      action={mayHideMembers ? { label: 'Show everyone', variant: 'soft', onPress: () => onChange({}) } : undefined}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.xxs, paddingBottom: spacing.xs } });
