import { useState, type PropsWithChildren } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { createThemedStyles } from '@/design/theme';
import { sizes, spacing } from '@/design/tokens';
import { FloatingHeader, ScreenHeader } from './ScreenHeader';

/** Whether the panel of a `HeroPanel` has scrolled up to the floating buttons. Pass `onScroll` to its scroll view. */
export function useHeroScroll(heroHeight: number) {
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const threshold = heroHeight - sizes.touchTarget - spacing.sm;
  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
    setIsHeroHidden(nativeEvent.contentOffset.y > threshold);
  return { isHeroHidden, onScroll };
}

/** Floats above a hero, then becomes an opaque title bar, so that no text scrolls under the status bar. */
export function HeroHeader({
  title,
  isHeroHidden,
  children,
}: PropsWithChildren<{ title: string; isHeroHidden: boolean }>) {
  const styles = useStyles();
  if (!isHeroHidden) return <FloatingHeader>{children}</FloatingHeader>;
  return (
    <View style={styles.bar}>
      <ScreenHeader title={title}>{children}</ScreenHeader>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
