import { View } from 'react-native';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { formatDate } from '@/lib/dates';
import { Text } from './Text';

/** A calendar leaf for `date` (`YYYY-MM-DD`), headed by its month or weekday. */
export function DateTile({ date, heading }: { date: string; heading: 'month' | 'weekday' }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Text variant="overline" color="brandText">
        {formatDate(date, heading === 'month' ? 'MMM' : 'EEE')}
      </Text>
      <Text variant="heading">{formatDate(date, 'd')}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: 50,
    alignItems: 'center',
    padding: spacing.xxs,
    paddingTop: 6,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
}));
