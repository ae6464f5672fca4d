import { tz } from '@date-fns/tz';
import { addWeeks } from 'date-fns';
import { ACTIVITY_DEFINITIONS } from './activity.constants.ts';
import type { ProgressRow } from './activity.queries.ts';
import type { ActivityProgress, ActivityStatus } from './activity.schemas.ts';

function getStatus({ isClaimed, progressCount }: ProgressRow, targetCount: number): ActivityStatus {
  if (isClaimed) return 'claimed';
  return progressCount >= targetCount ? 'claimable' : 'in_progress';
}

export function serializeActivity(row: ProgressRow, weekStart: Date): ActivityProgress {
  const { title, reward, targetCount, isWeekly } = ACTIVITY_DEFINITIONS[row.code];
  const status = getStatus(row, targetCount);
  return {
    code: row.code,
    title,
    reward,
    progressCount: status === 'in_progress' ? row.progressCount : targetCount,
    targetCount,
    status,
    resetsAt: isWeekly ? new Date(addWeeks(weekStart, 1, { in: tz('UTC') })).toISOString() : null,
  };
}
