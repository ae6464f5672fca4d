import type { ReactNode } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import type { EventDetail } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '@/components/ActionBar';
import { Button, type ButtonProps } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/layout';
import { ScrollBody } from '@/components/ScrollBody';
import { Skeleton, SkeletonCards } from '@/components/Skeleton';
import { radii } from '@/design/tokens';
import { CapacityField } from './CapacityField';
import { CoverField } from './CoverField';
import type { EventFormValues } from './eventFormValues';
import { ScheduleFields } from './ScheduleFields';
import { TermsFields } from './TermsFields';
import { useCoverUpload } from './useCoverUpload';

interface EventFormProps {
  form: UseFormReturn<EventFormValues>;
  /** The event being edited, whose allowed actions decide which fields show. */
  event?: EventDetail;
  notice: ReactNode;
  submitButton: ButtonProps;
}

export function EventFormSkeleton() {
  return (
    <ScrollBody>
      <Skeleton height={112} radius={radii.xl} />
      <SkeletonCards count={5} height={68} />
    </ScrollBody>
  );
}

export function EventForm({ form, event, notice, submitButton }: EventFormProps) {
  const { limits } = useRules();
  const isOnline = useIsOnline();
  const { control } = form;
  const { errors, isSubmitted, dirtyFields } = useFormState({ control });
  const upload = useCoverUpload((cover) =>
    form.setValue('cover', cover, { shouldDirty: true, shouldValidate: isSubmitted }),
  );
  const { canReschedule = true, canChangeTerms = true } = event?.actions ?? {};
  // A join can lock the terms during editing. Edited ones stay, so that the host can change them back.
  const showsTerms = canChangeTerms || Boolean(dirtyFields.date || dirtyFields.intent || dirtyFields.bill);

  function getNote() {
    if (!isOnline) return `Go online to ${event ? 'save' : 'publish'}`;
    if (upload.isUploading) return 'Uploading your cover';
    return Object.keys(errors).length > 0 ? 'Check the highlighted fields' : undefined;
  }

  return (
    <>
      <ScrollBody>
        <Column gap="md">
          {notice}
          <CoverField control={control} upload={upload} />
          <TextField
            control={control}
            name="title"
            label="Title"
            placeholder="What's the plan?"
            returnKeyType="done"
            characterLimit={limits.eventTitleMaxLength}
          />
          {canReschedule && <ScheduleFields control={control} canChangeDay={showsTerms} />}
          <CapacityField control={control} attendeeCount={event?.attendeeCount ?? 1} />
          {showsTerms && <TermsFields control={control} />}
          <TextField
            control={control}
            name="description"
            label="Description"
            note="Optional"
            placeholder="What to expect, what to bring and how to find you"
            multiline
            characterLimit={limits.eventDescriptionMaxLength}
          />
        </Column>
      </ScrollBody>
      <ActionBar note={getNote()}>
        <Button {...submitButton} isDisabled={!isOnline || upload.isUploading} />
      </ActionBar>
    </>
  );
}
