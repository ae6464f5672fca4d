import { useIsOnline } from '@/api/useIsOnline';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { MAX_BAR_FONT_SCALE } from '@/design/typography';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export function OfflineBanner({ detail = 'Some things may be out of date.' }: { detail?: string }) {
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Row accessible role="status" gap="xs" style={styles.banner}>
      <Icon name="cloud-offline" size={17} color="accentText" />
      <Text variant="smallBold" color="accentText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {`You're offline. ${detail}`}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.accentSurface,
  },
}));
