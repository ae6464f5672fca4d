import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/design/tokens';
import { scaleWithText } from '@/design/typography';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Subtitle } from './Subtitle';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `trailing` moves to a line of its own rather than make the text narrower than this. */
const MIN_TEXT_WIDTH = 72;

interface ListRowProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Chevron() {
  return <Icon name="chevron-forward" size={18} color="textSecondary" />;
}

/** An avatar or tile beside a title and subtitle. `children` go below the subtitle. */
export function ListRow({ leading, title, subtitle, trailing, onPress, children }: PropsWithChildren<ListRowProps>) {
  const content = (
    <Row isWrapping justify="flex-end" style={styles.row}>
      {leading}
      <Column isFlexible style={{ gap: 1, minWidth: scaleWithText(MIN_TEXT_WIDTH) }}>
        <Text variant="bodyBold" numberOfLines={3}>
          {title}
        </Text>
        <Subtitle>{subtitle}</Subtitle>
        {children}
      </Column>
      {trailing ?? (onPress && <Chevron />)}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, alignContent: 'center', columnGap: 12, rowGap: spacing.xxs },
});
