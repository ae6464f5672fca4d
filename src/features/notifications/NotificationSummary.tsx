import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MemberNotification } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/layout';
import { Subtitle } from '@/components/Subtitle';
import { Text } from '@/components/Text';
import { spacing } from '@/design/tokens';
import { describeNotification } from './describeNotification';

const PICTURE_SIZE = 48;
const KIND_BADGE_SIZE = 22;

/** The picture and words of a notification, shared by the list and the banner. `children` trail them. */
export function NotificationSummary({
  notification,
  children,
}: PropsWithChildren<{ notification: MemberNotification }>) {
  const { icon, tone, title, detail } = describeNotification(notification);
  return (
    <Row gap="md">
      {notification.actor ? (
        <View>
          <Avatar photo={notification.actor.photo} size={PICTURE_SIZE} />
          <View style={styles.kindBadge}>
            <IconTile icon={icon} tone={tone} size={KIND_BADGE_SIZE} />
          </View>
        </View>
      ) : (
        <IconTile icon={icon} tone={tone} size={PICTURE_SIZE} />
      )}
      <Column isFlexible>
        <Text variant={notification.isRead ? 'body' : 'bodyBold'} numberOfLines={4}>
          {title}
        </Text>
        <Subtitle numberOfLines={2}>{detail}</Subtitle>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ kindBadge: { position: 'absolute', right: -spacing.xxs, bottom: -spacing.xxs } });
