import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_GUTTER, spacing } from '@/design/tokens';
import { MAX_BAR_FONT_SCALE } from '@/design/typography';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

/** Beyond this, a one-word title breaks between two buttons at a width of 320 points. */
const MAX_TITLE_FONT_SCALE = 1.2;
const BACK_LABELS = { 'chevron-back': 'Back', 'chevron-down': 'Close', close: 'Close' };

interface BackButtonProps {
  backIcon?: keyof typeof BACK_LABELS;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
}

export function BackButton({
  backIcon = 'chevron-back',
  onBack,
  isFloating,
}: BackButtonProps & { isFloating?: boolean }) {
  const navigation = useNavigation();
  const goBack = onBack ?? (() => navigation.goBack());
  return <IconButton icon={backIcon} label={BACK_LABELS[backIcon]} isFloating={isFloating} onPress={goBack} />;
}

/** A row below the status bar, with the offline banner under it. */
export function HeaderBar({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <Column gap="sm" style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
      <Row gap="sm">{children}</Row>
      <OfflineBanner />
    </Column>
  );
}

/** The header of a stacked screen. `children` are its actions. */
export function ScreenHeader({ title, children, ...back }: PropsWithChildren<BackButtonProps & { title: string }>) {
  return (
    <HeaderBar>
      <BackButton {...back} />
      <Column isFlexible>
        <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {title}
        </Text>
      </Column>
      {children}
    </HeaderBar>
  );
}

/** The header of a tab. `children` are its actions. */
export function TabHeader({ title, subtitle, children }: PropsWithChildren<{ title: string; subtitle?: string }>) {
  return (
    <HeaderBar>
      <Column isFlexible>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {subtitle}
        </Text>
      </Column>
      {children}
    </HeaderBar>
  );
}

/** Back and `children` floating above a map or picture. Render it after the content that it covers. */
export function FloatingHeader({ children, ...back }: PropsWithChildren<BackButtonProps>) {
  const insets = useSafeAreaInsets();
  return (
    <Row justify="space-between" style={[styles.floating, { top: insets.top + spacing.sm }]}>
      <BackButton {...back} isFloating />
      <Row gap="xs">{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.md },
  floating: { position: 'absolute', left: SCREEN_GUTTER, right: SCREEN_GUTTER, pointerEvents: 'box-none' },
});
