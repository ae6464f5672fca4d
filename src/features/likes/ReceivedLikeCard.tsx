import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { ReceivedLike } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/layout';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Subtitle } from '@/components/Subtitle';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { formatNameAndAge } from '@/features/profiles/profileLabels';
import { IntentTag } from '@/features/profiles/ProfileTags';
import { LikeIntentSheet } from './LikeIntentSheet';
import { useLikeActions } from './useLikeActions';

export function ReceivedLikeCard({ like: { profile, intent, place, allowedLikeIntents } }: { like: ReceivedLike }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const actions = useLikeActions({ profile, allowedLikeIntents, receivedLikeIntent: intent });

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Person', { profileId: profile.id })} style={styles.summary}>
        <Row align="flex-start" style={styles.photo}>
          {profile.photo && <RemotePhoto photo={profile.photo} style={StyleSheet.absoluteFill} />}
          <IntentTag intent={intent} />
        </Row>
        <Column style={styles.caption}>
          <Text variant="bodyBold" numberOfLines={1} ellipsizeMode="middle">
            {formatNameAndAge(profile)}
          </Text>
          {place && (
            <Row gap="xxs">
              <Icon name="location" size={13} color="textSecondary" />
              <Subtitle numberOfLines={1}>{place.name}</Subtitle>
            </Row>
          )}
        </Column>
      </Touchable>
      <Row gap="xxs" style={styles.actions}>
        <IconButton
          icon="close"
          label={`Pass on ${profile.firstName}`}
          isDisabled={actions.pendingKind !== undefined}
          onPress={actions.passMember}
        />
        <Button
          label="Like back"
          accessibilityLabel={`Like back: ${profile.firstName}`}
          variant="soft"
          isCompact
          isLoading={actions.pendingKind === 'like'}
          onPress={actions.likeMember}
          style={styles.likeButton}
        />
      </Row>
      <LikeIntentSheet {...actions.sheetProps} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  summary: { flexGrow: 1 },
  photo: { aspectRatio: 0.92, padding: spacing.xs, backgroundColor: colors.surfaceMuted },
  caption: { paddingTop: spacing.sm, paddingHorizontal: spacing.sm },
  actions: { padding: spacing.sm, paddingTop: spacing.xs },
  likeButton: { flex: 1, paddingHorizontal: spacing.xxs },
}));
