import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS, SCREEN_GUTTER, spacing } from '@/design/tokens';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { SheetBackground, SheetHandle } from './SheetParts';
import { Text } from './Text';

export const IsInSheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  /** Called when the member closes the sheet. The caller then sets `isOpen` to false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Leaves the heading and the close button to `children`; `title` still names the sheet for screen readers. */
  hasCustomHeader?: boolean;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Dismiss" />;
}

/** A modal bottom sheet that fits its content. Android's back button closes it. */
export function Sheet({ isOpen, onClose, title, subtitle, hasCustomHeader, children }: PropsWithChildren<SheetProps>) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);

  useEffect(() => {
    // Dismissing a modal that is not presented would make it ignore the next `present`.
    if (isOpen === isPresented.current) return;
    isPresented.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);

  function handleDismiss() {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      animationConfigs={{ duration: MOTION_DURATION_MS }}
      // An edge-to-edge window does not resize for the keyboard, so the sheet has to move itself.
      android_keyboardInputMode="adjustPan"
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          gap="md"
          style={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom: insets.bottom + spacing.lg }}
        >
          {!hasCustomHeader && (
            <Row gap="sm">
              <Column isFlexible>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="small" color="textSecondary">
                    {subtitle}
                  </Text>
                ) : null}
              </Column>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </Row>
          )}
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
