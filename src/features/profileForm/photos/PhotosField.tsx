import { useState } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { FieldError } from '@/components/form/FieldError';
import { Hint } from '@/components/Hint';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/layout';
import { Touchable } from '@/components/Touchable';
import { useDisclosure } from '@/components/useDisclosure';
import { createThemedStyles, useTheme } from '@/design/theme';
import { radii, SCREEN_GUTTER } from '@/design/tokens';
import { DraggableSlot } from './DraggableSlot';
import { findSlotIndex, listSlotFrames, type Point, type SlotFrame } from './photoLayout';
import { PhotoMenu } from './PhotoMenu';
import { PhotoTile } from './PhotoTile';
import { usePhotoDrafts } from './usePhotoDrafts';

interface EmptySlotProps {
  frame: SlotFrame;
  label: string;
  isDisabled: boolean;
  isLoading: boolean;
  onPress: () => void;
}

function EmptySlot({ frame, label, isDisabled, isLoading, onPress }: EmptySlotProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={[styles.emptySlot, frame]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.brandText} />
      ) : (
        <Icon name="add" size={28} color="brandText" />
      )}
    </Touchable>
  );
}

export function PhotosField() {
  const { drafts, maxPhotoCount, isPicking, errorMessage, ...actions } = usePhotoDrafts();
  const frames = listSlotFrames(maxPhotoCount, useWindowDimensions().width - 2 * SCREEN_GUTTER);
  const menu = useDisclosure();
  const [menuIndex, setMenuIndex] = useState(0);

  function openMenu(index: number) {
    setMenuIndex(index);
    menu.open();
  }

  function dropPhoto(fromIndex: number, point: Point) {
    const toIndex = findSlotIndex(frames, point);
    if (toIndex >= 0) actions.movePhoto(fromIndex, toIndex);
  }

  return (
    <Column gap="md">
      {/* Above the grid, which is taller than a small screen. */}
      <FieldError message={errorMessage} />
      <View style={{ height: Math.max(...frames.map(({ top, height }) => top + height)) }}>
        {frames.map((frame, index) => {
          const draft = drafts[index];
          return draft ? (
            <DraggableSlot key={draft.id} frame={frame} onDrop={(point) => dropPhoto(index, point)}>
              <PhotoTile
                draft={draft}
                index={index}
                onPress={() => openMenu(index)}
                onRemove={() => actions.removePhoto(index)}
                onUploaded={(photo) => actions.completeUpload(draft.id, photo)}
              />
            </DraggableSlot>
          ) : (
            <EmptySlot
              key={index}
              frame={frame}
              label={`Add photo ${index + 1}`}
              isDisabled={isPicking}
              isLoading={isPicking && index === drafts.length}
              onPress={actions.addPhotos}
            />
          );
        })}
      </View>
      <Hint icon="shield-checkmark-outline" text="We remove location data from every photo." />
      <PhotoMenu
        isOpen={menu.isOpen}
        onClose={menu.close}
        photoCount={drafts.length}
        index={menuIndex}
        onMove={actions.movePhoto}
        onRemove={actions.removePhoto}
      />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  emptySlot: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
