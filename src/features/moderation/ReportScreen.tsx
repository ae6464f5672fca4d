import type { StaticScreenProps } from '@react-navigation/native';
import type { ProfileSummary } from '@/api/generated';
import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Hint } from '@/components/Hint';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollBody } from '@/components/ScrollBody';
import type { BlockTarget } from './moderationQueries';
import { ReportReasonField } from './ReportReasonField';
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
  const { targetType, targetId } = params;
  const { control, detailsMaxLength, sendReport, isSending, isSent } = useReportForm({ targetType, targetId });
  const isOnline = useIsOnline();
  const evidence = targetType === 'event' ? 'this event' : 'their profile and your recent messages with them';

  return (
    <Screen>
      <ScreenHeader title={isSent ? 'Report sent' : getTitle(params)} backIcon="close" />
      {isSent ? (
        <ReportSent blockTarget={getBlockTarget(params)} />
      ) : (
        <>
          <ScrollBody>
            <ReportReasonField control={control} />
            <TextField
              multiline
              control={control}
              name="details"
              label="What happened?"
              placeholder="Anything that helps us understand"
              characterLimit={detailsMaxLength}
            />
            <Hint icon="lock-closed-outline" text={`Only moderators see this, with a copy of ${evidence}.`} />
            <Notice icon="call" tone="danger" title="In danger now?" subtitle="Call your local emergency number." />
          </ScrollBody>
          <ActionBar note={isOnline ? undefined : "You can send this when you're back online."}>
            <Button label="Send report" isLoading={isSending} isDisabled={!isOnline} onPress={sendReport} />
          </ActionBar>
        </>
      )}
    </Screen>
  );
}
