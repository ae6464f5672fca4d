import { IoAdd, IoKey } from 'react-icons/io5';
import { listStaff, removeStaff, type StaffAccount } from '../../api/generated';
import { usePagedQuery } from '../../api/usePagedQuery.ts';
import { ActionDialog } from '../../components/ActionDialog.tsx';
import { DialogButton } from '../../components/DialogButton.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/List.tsx';
import { Page } from '../../components/Page.tsx';
import { PagedList } from '../../components/PagedList.tsx';
import { joinDetails } from '../../lib/text.ts';
import { StaffDialog } from './StaffDialog.tsx';
import { ROLE_ICONS, ROLE_LABELS } from './roles.ts';

function StaffActions({ staff }: { staff: StaffAccount }) {
  const { id, email } = staff;
  if (staff.isLastModerator) return "The only moderator can't be removed";
  return (
    <>
      <DialogButton label="Edit" aria-label={`Edit ${email}`} variant="default" size="sm">
        <StaffDialog staff={staff} />
      </DialogButton>
      <DialogButton label="Remove" aria-label={`Remove ${email}`} variant="light" size="sm">
        <ActionDialog
          title="Remove access?"
          description={`${email} is signed out at once. Their offers keep running, and their actions stay in the audit log.`}
          submitLabel="Remove access"
          successMessage="Access removed"
          onSubmit={() => removeStaff({ path: { id } })}
        />
      </DialogButton>
    </>
  );
}

function StaffRow({ staff }: { staff: StaffAccount }) {
  const placeNames = staff.places.map(({ name }) => name).join(', ') || 'No places yet';
  return (
    <ListRow
      leading={<IconTile {...ROLE_ICONS[staff.role]} />}
      title={staff.email}
      subtitle={joinDetails(ROLE_LABELS[staff.role], staff.role === 'partner' && placeNames)}
      trailing={<StaffActions staff={staff} />}
    />
  );
}

export function StaffPage() {
  const query = usePagedQuery(['listStaff'], (cursor) => listStaff({ query: { cursor } }));
  return (
    <Page
      title="Staff"
      subtitle="Everyone who can sign in to this console."
      actions={
        <DialogButton label="Add staff" leftSection={<IoAdd aria-hidden size={20} />}>
          <StaffDialog />
        </DialogButton>
      }
    >
      <PagedList
        query={query}
        emptyState={{ icon: IoKey, title: 'No staff yet', message: 'Add a moderator or a venue partner.' }}
        renderItem={(staff) => <StaffRow staff={staff} />}
      />
    </Page>
  );
}
