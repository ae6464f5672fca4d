import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/form/FieldError';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/layout';
import { radii, spacing } from '@/design/tokens';
import { EventCover } from '../components/EventCover';
import type { EventFormValues } from './eventFormValues';
import type { CoverUpload } from './useCoverUpload';

export function CoverField({ control, upload }: { control: Control<EventFormValues>; upload: CoverUpload }) {
  const {
    field: { value: cover },
    fieldState,
  } = useController({ control, name: 'cover' });
  const place = useWatch({ control, name: 'place' });
  const { isUploading, retryUpload } = upload;
  return (
    <Column gap="xs">
      <Row gap="xs" align="flex-end" style={styles.frame}>
        <EventCover cover={cover} category={place?.category ?? 'cafe'} />
        <Button
          label={cover ? 'Change cover' : 'Add a cover'}
          icon="image-outline"
          variant="secondary"
          isCompact
          isLoading={isUploading}
          onPress={upload.pickCover}
          style={styles.button}
        />
        {retryUpload && <IconButton icon="refresh" label="Retry upload" onPress={retryUpload} />}
        {cover && !isUploading && <IconButton icon="trash-outline" label="Remove cover" onPress={upload.removeCover} />}
      </Row>
      <FieldError message={upload.errorMessage ?? fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 112, padding: spacing.sm, borderRadius: radii.xl, overflow: 'hidden' },
  button: { flexShrink: 1 },
});
