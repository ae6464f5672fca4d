import { NativeSelect, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { PlaceFields } from '../../api/generated';
import { PlaceFieldsSchema } from '../../api/generated/schemas.gen';
import { ActionDialog } from '../../components/ActionDialog.tsx';
import { CATEGORY_STYLES } from '../../design/categories.ts';
import { createTextValidator } from '../../lib/validation.ts';
import { MapLink } from './MapLink.tsx';
import { formatCoordinates, parseCoordinates } from './coordinates.ts';

const CATEGORY_OPTIONS = Object.entries(CATEGORY_STYLES).map(([value, { label }]) => ({ value, label }));

interface PlaceDialogProps {
  title: string;
  description: string;
  submitLabel: string;
  successMessage: string;
  place?: Omit<PlaceFields, 'address'> & { address?: string };
  onSubmit: (fields: PlaceFields) => Promise<unknown>;
}

export function PlaceDialog({ place, onSubmit, ...dialogProps }: PlaceDialogProps) {
  const form = useForm({
    initialValues: {
      name: place?.name ?? '',
      category: place?.category ?? 'cafe',
      address: place?.address ?? '',
      coordinates: place ? formatCoordinates(place) : '',
    },
    validate: {
      name: createTextValidator(PlaceFieldsSchema.properties.name),
      address: createTextValidator(PlaceFieldsSchema.properties.address),
      coordinates: (text) => (parseCoordinates(text) ? null : 'Enter a latitude and longitude, like 60.1699, 24.9384.'),
    },
  });
  const { coordinates, ...fields } = form.values;
  const position = parseCoordinates(coordinates);

  return (
    <ActionDialog {...dialogProps} form={form} onSubmit={async () => position && onSubmit({ ...fields, ...position })}>
      <TextInput data-autofocus label="Name" {...form.getInputProps('name')} />
      <NativeSelect size="md" label="Category" data={CATEGORY_OPTIONS} {...form.getInputProps('category')} />
      <TextInput label="Address (optional)" {...form.getInputProps('address')} />
      <TextInput
        label="Latitude and longitude"
        placeholder="60.1699, 24.9384"
        description={<>Members meet and check in at this point. {position && <MapLink position={position} />}</>}
        {...form.getInputProps('coordinates')}
      />
    </ActionDialog>
  );
}
