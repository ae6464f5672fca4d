import { Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { restoreMember, suspendMember, type MemberSummary } from '../../api/generated';
import { SuspensionSchema } from '../../api/generated/schemas.gen';
import { ActionDialog } from '../../components/ActionDialog.tsx';
import { DialogButton } from '../../components/DialogButton.tsx';
import { createTextValidator } from '../../lib/validation.ts';

interface SuspensionProps {
  member: MemberSummary;
  reportId?: string;
}

function SuspensionDialog({ member: { id, firstName }, reportId }: SuspensionProps) {
  const form = useForm({
    initialValues: { reason: '' },
    validate: { reason: createTextValidator(SuspensionSchema.properties.reason) },
  });
  return (
    <ActionDialog
      form={form}
      title={`Suspend ${firstName}?`}
      description="They're signed out and hidden at once, and their meetups and events are cancelled. They can't sign up again with the same email."
      submitLabel="Suspend account"
      successMessage={`${firstName} is suspended`}
      onSubmit={() => suspendMember({ path: { id }, body: { ...form.values, reportId } })}
    >
      <Textarea
        data-autofocus
        rows={3}
        label="Reason"
        description={`${firstName} sees these exact words. Don't say who reported them.`}
        {...form.getInputProps('reason')}
      />
    </ActionDialog>
  );
}

function RestoreButton({ member: { id, firstName } }: SuspensionProps) {
  return (
    <DialogButton label="Restore account" variant="default">
      <ActionDialog
        title={`Restore ${firstName}?`}
        description="They can use Samespot again, with their matches and chats. Cancelled meetups and events stay cancelled."
        submitLabel="Restore account"
        successMessage={`${firstName} is restored`}
        onSubmit={() => restoreMember({ path: { id } })}
      />
    </DialogButton>
  );
}

export function SuspensionButton({ member, reportId }: SuspensionProps) {
  if (member.isSuspended) return <RestoreButton member={member} />;
  return (
    <DialogButton label="Suspend account">
      <SuspensionDialog member={member} reportId={reportId} />
    </DialogButton>
  );
}
