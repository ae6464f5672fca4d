import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { GoingMember, GoingRelation, PlaceSummary } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/layout';
import { Chevron } from '@/components/ListRow';
import { Subtitle } from '@/components/Subtitle';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import type { Tone } from '@/design/colors';
import { spacing } from '@/design/tokens';
import { formatDayPeriod } from '@/features/plans/planLabels';
import { formatNameAndAge } from '@/features/profiles/profileLabels';
import { ProfileTags } from '@/features/profiles/ProfileTags';

const AVATAR_SIZE = 66;

const RELATION_TAGS: Partial<Record<GoingRelation, { label: string; tone: Tone }>> = {
  liked: { label: 'Liked', tone: 'brand' },
  passed: { label: 'Passed', tone: 'muted' },
  matched: { label: 'Matched', tone: 'success' },
};

interface GoingMemberCardProps {
  member: GoingMember;
  place: PlaceSummary;
  /** A further line, for a list that covers several places. */
  detail?: string;
}

/** A member with a plan at `place`. It opens their card. */
export function GoingMemberCard({ member, place, detail }: GoingMemberCardProps) {
  const navigation = useNavigation();
  const { profile, overlap, relation } = member;
  const relationTag = RELATION_TAGS[relation];
  const timeText = formatDayPeriod(member, place.timeZone);
  const isSamePeriod = overlap === 'same_period';

  return (
    <Card
      onPress={() => navigation.navigate('Person', { profileId: profile.id, placeId: place.id })}
      style={styles.card}
    >
      <Avatar photo={profile.photo} size={AVATAR_SIZE} />
      <Column isFlexible gap="xxs">
        <Column>
          <Row isWrapping style={styles.nameRow}>
            <Text variant="bodyBold" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
              {formatNameAndAge(profile)}
            </Text>
            {relationTag && <Tag {...relationTag} />}
          </Row>
          <Text variant={isSamePeriod ? 'smallBold' : 'small'} color={isSamePeriod ? 'brandText' : 'textSecondary'}>
            {isSamePeriod ? `${timeText}, like you` : timeText}
          </Text>
          <Subtitle numberOfLines={2}>{detail}</Subtitle>
        </Column>
        <ProfileTags profile={profile} />
      </Column>
      <Chevron />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  nameRow: { columnGap: spacing.xs },
  name: { maxWidth: '100%' },
});
