import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout';
import { openExternalUrl } from '@/components/openExternalUrl';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/design/tokens';
import { useServices } from '@/platform/services';

function LegalLink({ label, path }: { label: string; path: string }) {
  const { apiUrl } = useServices();
  return (
    <Touchable role="link" onPress={() => openExternalUrl(apiUrl + path)} style={styles.link}>
      <Text variant="small" color="textSecondary" style={styles.linkText}>
        {label}
      </Text>
    </Touchable>
  );
}

export function LegalNotice() {
  return (
    <Row isWrapping justify="center" style={styles.words}>
      <Text variant="small" color="textSecondary" align="center">
        By continuing you accept the
      </Text>
      <Row isWrapping justify="center" style={styles.words}>
        <LegalLink label="Terms" path="/terms" />
        <Text variant="small" color="textSecondary">
          and
        </Text>
        <LegalLink label="Privacy Policy" path="/privacy" />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1, columnGap: 3 },
  // The padding widens the touch target, and the margin keeps the words evenly spaced.
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    marginHorizontal: -spacing.xxs,
  },
  linkText: { textDecorationLine: 'underline' },
});
