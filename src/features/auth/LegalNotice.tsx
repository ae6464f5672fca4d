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

/** Non-breaking spaces separate the parts, because a gap would not grow with the text size. */
export function LegalNotice() {
  return (
    <Row isWrapping justify="center" style={styles.sentence}>
      <Text variant="small" color="textSecondary" align="center">
        By continuing you accept the&nbsp;
      </Text>
      <Row isWrapping justify="center" style={styles.links}>
        <LegalLink label="Terms" path="/terms" />
        <Text variant="small" color="textSecondary">
          &nbsp;and&nbsp;
        </Text>
        <LegalLink label="Privacy Policy" path="/privacy" />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  sentence: { paddingVertical: spacing.sm },
  // The links' touch targets would otherwise push a second line away from the first.
  links: { flexShrink: 1, marginVertical: -spacing.sm },
  // The padding widens the touch target, and the margin keeps the words evenly spaced.
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs,
    marginHorizontal: -spacing.xxs,
  },
  linkText: { textDecorationLine: 'underline' },
});
