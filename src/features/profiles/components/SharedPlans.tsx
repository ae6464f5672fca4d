import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { SharedPlan } from '@/api/generated';
import { Card } from '@/components/Card';
import { CategoryTile } from '@/components/IconTile';
import { Column } from '@/components/layout';
import { Chevron, ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/design/tokens';
import { formatDayPeriod } from '@/features/plans/planLabels';
import { joinDetails } from '@/lib/text';

/** The other member's plans at places where the viewer has a plan too. */
export function SharedPlans({ plans }: { plans: SharedPlan[] }) {
  const navigation = useNavigation();
  if (plans.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionHeader title="You're both going" />
      {plans.map(({ place, isSameDay, ...plan }) => (
        <Card
          key={`${place.id}/${plan.date}`}
          onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id, date: plan.date })}
          style={styles.card}
        >
          <ListRow
            leading={<CategoryTile category={place.category} />}
            title={place.name}
            subtitle={joinDetails(formatDayPeriod(plan, place.timeZone), !isSameDay && 'you go another day')}
            trailing={<Chevron />}
          />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.sm } });
