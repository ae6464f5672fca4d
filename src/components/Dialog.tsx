import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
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
  /** Called by Android's back button. */
  onClose: () => void;
}

/** A centred modal, shown while mounted. `children` are its controls. iOS presents only one at a time. */
export function Dialog({ title, message, hero, onClose, children }: PropsWithChildren<DialogProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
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
        <ScrollView bounces={false} style={styles.panel}>
          {hero}
          <Column gap="xs" style={styles.content}>
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            {message ? (
              <Text color="textSecondary" align="center" style={styles.message}>
                {message}
              </Text>
            ) : null}
            {children}
          </Column>
        </ScrollView>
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
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    marginVertical: spacing.lg,
    borderRadius: radii.xxl,
    backgroundColor: colors.surface,
  },
  content: { padding: spacing.xl, paddingBottom: spacing.md },
  message: { marginBottom: spacing.sm },
}));
