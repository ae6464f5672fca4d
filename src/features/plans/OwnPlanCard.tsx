import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { OwnPlan } from '@/api/generated';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { MenuSheet } from '@/components/MenuSheet';
import { useDisclosure } from '@/components/useDisclosure';
import { spacing } from '@/design/tokens';
import { joinDetails } from '@/lib/text';
import { ACTIVITY_STYLES, formatDayPeriod, formatPlanWindow } from './planLabels';
import { useDeletePlan } from './planQueries';

interface OwnPlanCardProps {
  plan: OwnPlan;
  leading: ReactNode;
  title: string;
  onPress: () => void;
  onEdit: (plan: OwnPlan) => void;
}

/** One of the member's plans, with a menu to edit or delete it. */
export function OwnPlanCard({ plan, onEdit, ...row }: OwnPlanCardProps) {
  const menu = useDisclosure();
  const deletePlan = useDeletePlan(plan);
  const description = joinDetails(plan.place.name, formatDayPeriod(plan, plan.place.timeZone));

  return (
    <Card style={styles.card}>
      <Column isFlexible>
        <ListRow
          {...row}
          subtitle={joinDetails(formatPlanWindow(plan), ACTIVITY_STYLES[plan.activityType].label)}
          trailing={false}
        />
      </Column>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Plan options: ${description}`}
        isDisabled={deletePlan.isPending}
        onPress={menu.open}
      />
      <MenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title="Your plan"
        subtitle={description}
        items={[
          { icon: 'create-outline', label: 'Edit plan', onPress: () => onEdit(plan) },
          { icon: 'trash-outline', label: 'Delete plan', isDestructive: true, onPress: deletePlan.confirmAndMutate },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
});
