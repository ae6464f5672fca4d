import { Card } from '@/components/Card';
import { SubmitBar } from '@/components/form/SubmitBar';
import { TextField } from '@/components/form/TextField';
import { Hint } from '@/components/Hint';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { SettingsRow } from '@/components/SettingsRow';
import { TextButton } from '@/components/TextButton';
import { REASON_OPTIONS } from './reportReasons';
import type { ReportFormState, ReportTarget } from './useReportForm';

function ReasonStep({ form }: { form: ReportFormState }) {
  return (
    <ScrollBody>
      <Notice
        icon="call"
        tone="danger"
        title="In danger right now?"
        subtitle="Call your local emergency number first."
      />
      <Column gap="xxs">
        <SectionHeader title="What's wrong?" />
        {REASON_OPTIONS.map(({ reason, ...row }) => (
          <SettingsRow key={reason} {...row} onPress={() => form.setReason(reason)} />
        ))}
      </Column>
    </ScrollBody>
  );
}

/** Asks for the reason, then for details. */
export function ReportForm({ form, targetType }: { form: ReportFormState; targetType: ReportTarget['targetType'] }) {
  const reasonOption = REASON_OPTIONS.find(({ reason }) => reason === form.reason);
  if (!reasonOption) return <ReasonStep form={form} />;

  const evidence = targetType === 'event' ? 'this event' : 'their profile and your recent messages with them';
  return (
    <>
      <ScrollBody>
        <Card>
          <ListRow
            leading={<IconTile icon={reasonOption.icon} tone="brand" />}
            title={reasonOption.label}
            trailing={<TextButton label="Change" onPress={() => form.setReason(undefined)} />}
          />
        </Card>
        <TextField
          multiline
          control={form.control}
          name="details"
          label="What happened?"
          note={form.areDetailsRequired ? undefined : 'Optional'}
          placeholder="Anything that helps us understand"
          characterLimit={form.detailsMaxLength}
        />
        <Hint icon="lock-closed-outline" text={`Only moderators see this, with a copy of ${evidence}.`} />
      </ScrollBody>
      <SubmitBar label="Send report" isSubmitting={form.isSending} onSubmit={form.sendReport} />
    </>
  );
}
