import { StyleSheet } from 'react-native';
import { Input } from '@/components/form/Input';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/design/tokens';
import { SEARCH_LABEL } from '../mapLabels';

const MAX_SEARCH_LENGTH = 100;

interface SearchInputProps {
  text: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchInput({ text, onChange, autoFocus }: SearchInputProps) {
  const clearButton = (
    <Touchable aria-label="Clear search" onPress={() => onChange('')} style={styles.clearButton}>
      <Icon name="close-circle" color="textSecondary" />
    </Touchable>
  );
  return (
    <Input
      label={SEARCH_LABEL}
      placeholder={SEARCH_LABEL}
      icon="search"
      value={text}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoFocus={autoFocus}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={text !== '' && clearButton}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.sm,
  },
});
