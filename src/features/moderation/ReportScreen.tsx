import type { StaticScreenProps } from '@react-navigation/native';
import type { ProfileSummary } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { BlockTarget } from './moderationQueries';
import { ReportForm } from './ReportForm';
import { ReportSent } from './ReportSent';
import { useReportForm, type ReportTarget } from './useReportForm';

type ReportParams = ReportTarget & {
  /** The profile's owner, the event's host or the message's sender. */
  person?: Pick<ProfileSummary, 'id' | 'firstName'>;
  /** Omits the offer to block. */
  isBlocked?: boolean;
};

function getTitle({ targetType, person }: ReportParams): string {
  return targetType === 'profile' && person ? `Report ${person.firstName}` : `Report this ${targetType}`;
}

function getBlockTarget({ targetType, targetId, person, isBlocked }: ReportParams): BlockTarget | undefined {
  if (isBlocked) return undefined;
  if (targetType === 'match') return { targetType, targetId };
  return person && { targetType: 'profile', targetId: person.id, firstName: person.firstName };
}

export function ReportScreen({ route: { params } }: StaticScreenProps<ReportParams>) {
  const form = useReportForm(params);
  return (
    <Screen>
      <ScreenHeader title={form.isSent ? 'Report sent' : getTitle(params)} backIcon="close" />
      {form.isSent ? (
        <ReportSent blockTarget={getBlockTarget(params)} />
      ) : (
        <ReportForm form={form} targetType={params.targetType} />
      )}
    </Screen>
  );
}
