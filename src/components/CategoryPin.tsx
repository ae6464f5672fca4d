import { View } from 'react-native';
import { CATEGORY_STYLES, type CategoryName } from '@/design/categories';
import { createThemedStyles } from '@/design/theme';
import { radii } from '@/design/tokens';
import { Icon } from './Icon';

/** The round mark of a place on a map or an illustration. */
export function CategoryPin({ category, size }: { category: CategoryName; size: number }) {
  const styles = useStyles();
  const { icon, color } = CATEGORY_STYLES[category];
  return (
    <View style={[styles.pin, { width: size, height: size, backgroundColor: color }]}>
      <Icon name={icon} size={size / 2} color="textOnFill" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
