import type { StaticScreenProps } from '@react-navigation/native';
import type { ProfileSummary } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { BlockTarget } from './moderationQueries';
import { ReportForm } from './ReportForm';
import { ReportSent } from './ReportSent';
import { useReportForm, type ReportTarget } from './useReportForm';

/** `person` is the profile's owner, the event's host or the message's sender. */
type ReportParams = ReportTarget & { person?: Pick<ProfileSummary, 'id' | 'firstName'> };

function getTitle({ targetType, person }: ReportParams): string {
  return targetType === 'profile' && person ? `Report ${person.firstName}` : `Report this ${targetType}`;
}

function getBlockTarget({ targetType, targetId, person }: ReportParams): BlockTarget | undefined {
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
