import { useState } from 'react';
import type { Activity } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { Hint } from '@/components/Hint';
import { Column } from '@/components/layout';
import { QueryView } from '@/components/QueryView';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonRows } from '@/components/Skeleton';
import { TextButton } from '@/components/TextButton';
import { ActivityRow } from './ActivityRow';
import { useActivities, type ClaimMutation } from './walletQueries';

const COLLAPSED_ROW_COUNT = 2;

function isShownCollapsed({ status }: Activity, index: number): boolean {
  return index < COLLAPSED_ROW_COUNT || status === 'claimable';
}

export function ActivitySection({ claim }: { claim: ClaimMutation }) {
  const { rewards } = useRules();
  const activities = useActivities();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column gap="xxs">
      <SectionHeader title="Ways to earn">
        <TextButton label={isExpanded ? 'Show less' : 'See all'} onPress={() => setIsExpanded(!isExpanded)} />
      </SectionHeader>
      <Column gap="md">
        <QueryView query={activities} isCompact skeleton={<SkeletonRows count={COLLAPSED_ROW_COUNT} />}>
          {(items) =>
            (isExpanded ? items : items.filter(isShownCollapsed)).map((activity) => (
              <ActivityRow key={activity.code} activity={activity} claim={claim} />
            ))
          }
        </QueryView>
        {isExpanded && (
          <Hint
            icon="checkmark-circle-outline"
            text={`Every check-in at a meetup or event earns ${rewards.checkin} too.`}
          />
        )}
      </Column>
    </Column>
  );
}
