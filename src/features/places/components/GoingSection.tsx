import { StyleSheet } from 'react-native';
import type { PlaceDetail } from '@/api/generated';
import { Chip } from '@/components/Chip';
import { ChipRadioGroup } from '@/components/ChipRadioGroup';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/layout';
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
    .map(([date, count]) => ({ value: date, label: joinDetails(formatDay(date, timeZone), String(count)) }));
  return [{ value: undefined, label: joinDetails('All', String(goingCount)) }, ...dayOptions];
}

export function GoingHeader({ place, filters: { date, intent }, onChange }: GoingSectionProps) {
  const dayOptions = listDayOptions(place, date);
  return (
    <Column gap="xxs" style={styles.header}>
      <SectionHeader title="Who's going">
        {intent && (
          <Chip
            role="checkbox"
            label={`For ${INTENT_STYLES[intent].label.toLowerCase()}`}
            icon="close"
            isSelected
            onPress={() => onChange({ date })}
          />
        )}
      </SectionHeader>
      {dayOptions.length > 1 && (
        <ChipRadioGroup
          label="Going on"
          options={dayOptions}
          value={date}
          onChange={(value) => onChange({ date: value, intent })}
        />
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
