import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS, SCREEN_GUTTER, spacing } from '@/design/tokens';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { SheetBackground, SheetHandle } from './SheetParts';
import { useModalAccessibility } from './SheetProvider';
import { Subtitle } from './Subtitle';
import { Text } from './Text';
import { useHardwareBack } from './useHardwareBack';

export interface SheetProps {
  isOpen: boolean;
  /** Called when the member closes the sheet. The caller then sets `isOpen` to false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Leaves the heading and the close button to `children`; `title` still names the sheet for screen readers. */
  hasCustomHeader?: boolean;
}

export type SheetHeaderProps = Pick<SheetProps, 'title' | 'subtitle' | 'onClose'>;

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
      accessibilityHint="Returns to the screen"
    />
  );
}

/** The modal of a `Sheet`, for content that renders its own `SheetBody`. Android's back button closes it. */
export function SheetModal({ isOpen, onClose, children }: PropsWithChildren<Pick<SheetProps, 'isOpen' | 'onClose'>>) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  // A sheet renders above the navigator, where it would cover a screen that a link or a reminder opens.
  const isVisible = useIsFocused() && isOpen;

  useEffect(() => {
    // Dismissing a modal that is not presented would make it ignore the next `present`.
    if (isVisible === isPresented.current) return;
    isPresented.current = isVisible;
    Keyboard.dismiss();
    if (isVisible) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isVisible]);

  useHardwareBack(isVisible, onClose);
  useModalAccessibility(isVisible);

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
      backdropComponent={Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      {children}
    </BottomSheetModal>
  );
}

function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps) {
  return (
    <Row gap="sm">
      <Column isFlexible>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Subtitle>{subtitle}</Subtitle>
      </Column>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </Row>
  );
}

interface SheetBodyProps extends Omit<SheetProps, 'isOpen'> {
  /** An `ActionBar`, which stays in view while `children` scroll. */
  footer?: ReactElement;
}

export function SheetBody({ hasCustomHeader, footer, children, ...header }: PropsWithChildren<SheetBodyProps>) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The sheet takes its height from the scrolling content, which therefore reserves the footer's.
  const paddingBottom = footer ? footerHeight + spacing.md : insets.bottom + spacing.lg;

  return (
    <Column role="dialog" aria-modal aria-label={header.title} onAccessibilityEscape={header.onClose} isFlexible>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column gap="md" style={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom }}>
          {!hasCustomHeader && <SheetHeader {...header} />}
          {children}
        </Column>
      </BottomSheetScrollView>
      {footer && (
        <Column onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)} style={styles.footer}>
          {footer}
        </Column>
      )}
    </Column>
  );
}

/** A modal bottom sheet that fits its content. It does not avoid the keyboard: text inputs belong on a screen. */
export function Sheet({ isOpen, ...body }: PropsWithChildren<SheetProps>) {
  return (
    <SheetModal isOpen={isOpen} onClose={body.onClose}>
      <SheetBody {...body} />
    </SheetModal>
  );
}

const styles = StyleSheet.create({ footer: { position: 'absolute', left: 0, right: 0, bottom: 0 } });
