import { StyleSheet } from 'react-native';
import { sizes } from '@/design/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A link-like action, such as "See all". */
export function TextButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <Text variant="smallBold" color="brandText">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
