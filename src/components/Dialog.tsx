import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { Column } from './layout';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: ReactNode;
  /** An edge-to-edge picture above the title. */
  hero?: ReactNode;
  /** Content below the message, which scrolls with it. */
  details?: ReactNode;
  /** Called by Android's back button and by VoiceOver's escape gesture. */
  onClose: () => void;
}

/** Shrinks to the available height. A line below it then shows that its content continues. */
function ScrollingContent({ children }: PropsWithChildren) {
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.floor(contentHeight) > Math.ceil(viewportHeight);
  return (
    <ScrollView
      bounces={false}
      persistentScrollbar
      tabIndex={isOverflowing ? 0 : undefined}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[styles.scroller, isOverflowing && styles.overflowing]}
    >
      {children}
    </ScrollView>
  );
}

/** A centred modal, shown while mounted. `children` are its controls, always in view. iOS presents one at a time. */
export function Dialog({ title, message, hero, details, onClose, children }: PropsWithChildren<DialogProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An open keyboard would cover the controls.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View onAccessibilityEscape={onClose} style={styles.panel}>
          <ScrollingContent>
            {hero}
            <Column gap="xs" style={styles.content}>
              <Text role="heading" variant="heading" align="center">
                {title}
              </Text>
              {message ? (
                <Text color="textSecondary" align="center">
                  {message}
                </Text>
              ) : null}
              {details}
            </Column>
          </ScrollingContent>
          <Column gap="xs" style={styles.controls}>
            {children}
          </Column>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    marginVertical: spacing.lg,
    borderRadius: radii.xxl,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  scroller: { flexGrow: 0, borderBottomWidth: 1, borderColor: colors.transparent },
  overflowing: { borderColor: colors.borderStrong },
  content: { padding: spacing.xl, paddingBottom: spacing.xs },
  controls: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
