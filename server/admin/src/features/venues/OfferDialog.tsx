import { SimpleGrid, Stack, Text, Textarea, TextInput } from '@mantine/core';
import { createOffer, updateOffer, type AssignedPlace, type PartnerOffer } from '../../api/generated';
import { ActionDialog } from '../../components/ActionDialog.tsx';
import { getToday } from '../../lib/dates.ts';
import { OfferPreview } from './OfferPreview.tsx';
import { useOfferForm } from './useOfferForm.ts';

/** Edits `offer`, or creates a new one. */
export function OfferDialog({ place, offer }: { place: AssignedPlace; offer?: PartnerOffer }) {
  const today = getToday(place.timeZone);
  const form = useOfferForm(today, offer);
  const body = form.values;
  return (
    <ActionDialog
      form={form}
      width={860}
      title={offer ? 'Edit offer' : 'New offer'}
      submitLabel={offer ? 'Save' : 'Publish offer'}
      successMessage={offer ? 'Changes saved' : 'Offer published'}
      onSubmit={() =>
        offer ? updateOffer({ path: { id: offer.id }, body }) : createOffer({ path: { id: place.id }, body })
      }
    >
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="lg">
        <Stack gap="sm">
          <TextInput data-autofocus label="Title" placeholder="What do members get?" {...form.getInputProps('title')} />
          <Textarea
            rows={3}
            label="Details (optional)"
            placeholder="When it applies and how to claim it"
            {...form.getInputProps('details')}
          />
          <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
            <TextInput type="date" label="First day" {...form.getInputProps('validFrom')} />
            <TextInput type="date" label="Last day" min={today} {...form.getInputProps('validTo')} />
          </SimpleGrid>
          <Text size="sm" c="dimmed">
            The offer runs until the end of its last day, in your place's local time.
          </Text>
        </Stack>
        <OfferPreview place={place} offer={body} today={today} />
      </SimpleGrid>
    </ActionDialog>
  );
}
