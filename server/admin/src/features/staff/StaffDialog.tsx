import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { addStaff, updateStaff, type StaffAccount, type StaffRole } from '../../api/generated';
import { ActionDialog } from '../../components/ActionDialog.tsx';
import { ChoiceChips } from '../../components/ChoiceChips.tsx';
import { validateEmail } from '../../lib/validation.ts';
import type { ListedPlace } from '../places/placeLabels.ts';
import { PlacesField } from './PlacesField.tsx';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from './roles.ts';

interface StaffValues {
  email: string;
  role: StaffRole;
  places: ListedPlace[];
}

/** Edits `staff`, or adds a new staff member. */
export function StaffDialog({ staff }: { staff?: StaffAccount }) {
  const initialValues: StaffValues = staff ?? { email: '', role: 'partner', places: [] };
  const form = useForm({ initialValues, validate: { email: (email) => (staff ? null : validateEmail(email)) } });
  const { email, role, places } = form.values;
  const access = { role, placeIds: places.map(({ id }) => id) };

  return (
    <ActionDialog
      form={form}
      title={staff ? 'Edit access' : 'Add staff'}
      description={staff?.email ?? `They sign in at ${location.origin}/admin with a code sent to their email.`}
      submitLabel={staff ? 'Save' : 'Give access'}
      successMessage={staff ? 'Changes saved' : `${email} can now sign in`}
      onSubmit={() =>
        staff ? updateStaff({ path: { id: staff.id }, body: access }) : addStaff({ body: { email, ...access } })
      }
    >
      {!staff && <TextInput data-autofocus type="email" label="Email" {...form.getInputProps('email')} />}
      <ChoiceChips
        isLabelVisible
        label="Role"
        labels={ROLE_LABELS}
        description={ROLE_DESCRIPTIONS[role]}
        value={role}
        onChange={(value) => form.setFieldValue('role', value)}
      />
      {role === 'partner' && <PlacesField places={places} onChange={(value) => form.setFieldValue('places', value)} />}
    </ActionDialog>
  );
}
