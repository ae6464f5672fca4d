import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { spacing } from '@/design/tokens';

/** A separator or a system message. */
export function CenteredNote({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: spacing.xxs, paddingHorizontal: spacing.lg } });
