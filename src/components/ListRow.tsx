import type { PropsWithChildren, ReactNode } from 'react';
import { sizes } from '@/design/tokens';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Subtitle } from './Subtitle';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
    <Row style={{ gap: 12, minHeight: sizes.touchTarget }}>
      {leading}
      <Column isFlexible style={{ gap: 1 }}>
        <Text variant="bodyBold" numberOfLines={2}>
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
