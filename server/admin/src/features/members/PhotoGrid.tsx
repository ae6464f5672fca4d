import { Group, Image, Stack } from '@mantine/core';
import { removeMemberPhoto, type SnapshotPhoto } from '../../api/generated';
import { ActionDialog } from '../../components/ActionDialog.tsx';
import { DialogButton } from '../../components/DialogButton.tsx';
import { Tag } from '../../components/Tag.tsx';
import { getColor } from '../../design/colors.ts';

/** Two fit side by side on a phone. */
const THUMBNAIL_SIZE = { base: 116, xs: 148 };

interface PhotoGridProps {
  memberId: string;
  reportId?: string;
  items: (SnapshotPhoto & { isRemovable: boolean })[];
}

/** Never cropped, since the problem can be at an edge. */
function Thumbnail({ url, label }: { url: string; label: string }) {
  return (
    <Image
      src={url}
      alt={label}
      w={THUMBNAIL_SIZE}
      h={THUMBNAIL_SIZE}
      fit="contain"
      radius="lg"
      bg={getColor('neutral-surface')}
    />
  );
}

export function PhotoGrid({ memberId, reportId, items }: PhotoGridProps) {
  return (
    <Group gap="sm" align="start">
      {items.map(({ photo, sourceKey, isRemovable }, index) => (
        <Stack key={sourceKey} gap="xs" align="center">
          <a href={photo.url} target="_blank" rel="noreferrer">
            <Thumbnail url={photo.url} label={`Open photo ${index + 1} at full size`} />
          </a>
          {isRemovable ? (
            <DialogButton label="Remove" aria-label={`Remove photo ${index + 1}`} variant="subtle" size="xs">
              <ActionDialog
                title="Remove this photo?"
                description="It's deleted from the member's account for good. Existing reports keep their copy."
                submitLabel="Remove photo"
                successMessage="Photo removed"
                onSubmit={() => removeMemberPhoto({ path: { id: memberId, key: sourceKey }, query: { reportId } })}
              >
                <Thumbnail url={photo.url} label={`Photo ${index + 1}`} />
              </ActionDialog>
            </DialogButton>
          ) : (
            <Tag label="Removed" />
          )}
        </Stack>
      ))}
    </Group>
  );
}
