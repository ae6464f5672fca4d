import { useNavigate } from 'react-router';
import { closeReport } from '../../api/generated';
import { ActionDialog } from '../../components/ActionDialog.tsx';
import { DialogButton } from '../../components/DialogButton.tsx';

const DIALOGS = {
  dismissed: {
    title: 'Dismiss this report?',
    description: "It leaves the queue and stays in the member's history. Neither member is told.",
    submitLabel: 'Dismiss',
    successMessage: 'Report dismissed',
  },
  actioned: {
    title: 'Mark this report as handled?',
    description:
      'Use this when the report is right and the problem is already dealt with, such as after another report.',
    submitLabel: 'Mark as handled',
    successMessage: 'Report marked as handled',
  },
};

export function CloseReportButton({ reportId, status }: { reportId: string; status: keyof typeof DIALOGS }) {
  const navigate = useNavigate();
  return (
    <DialogButton label={DIALOGS[status].submitLabel} variant="default">
      <ActionDialog
        {...DIALOGS[status]}
        onSubmit={async () => {
          await closeReport({ path: { id: reportId }, body: { status } });
          await navigate('/reports');
        }}
      />
    </DialogButton>
  );
}
