import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ProfileCard } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/layout';
import { QueryView, type QueryState } from '@/components/QueryView';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { radii, SCREEN_GUTTER, spacing } from '@/design/tokens';
import { formatNameAndAge, GENDER_LABELS } from '../profileLabels';
import { ProfileTags } from '../ProfileTags';
import { PhotoPager } from './PhotoPager';
import { SharedPlans } from './SharedPlans';

/** Of the window's height. */
const PHOTO_HEIGHT_FRACTION = 0.47;
/** A longer name in the title size would cover the face. */
const MAX_LARGE_NAME_LENGTH = 16;

function Interests({ card: { interests, commonInterests } }: { card: ProfileCard }) {
  const catalog = useRules().interests;
  if (interests.length === 0) return null;
  const entries = catalog
    .filter(({ code }) => interests.includes(code))
    .map((entry) => ({ ...entry, isCommon: commonInterests.includes(entry.code) }))
    .sort((first, second) => Number(second.isCommon) - Number(first.isCommon));
  const commonLabels = entries.filter(({ isCommon }) => isCommon).map(({ label }) => label);

  return (
    <Column gap="sm">
      <SectionHeader title="Interests">
        {commonLabels.length > 0 && (
          <Text aria-label={`In common: ${commonLabels.join(', ')}`} variant="smallBold" color="brandText">
            {commonLabels.length} in common
          </Text>
        )}
      </SectionHeader>
      <Row gap="xs" isWrapping>
        {entries.map(({ code, label, isCommon }) => (
          <Chip key={code} label={label} icon={isCommon ? 'checkmark' : undefined} isSelected={isCommon} />
        ))}
      </Row>
    </Column>
  );
}

/** The scrolling content of a member's card, with its loading, error and offline states. */
export function ProfileCardView({ query }: { query: QueryState<ProfileCard> }) {
  const photoHeight = Math.round(useWindowDimensions().height * PHOTO_HEIGHT_FRACTION);
  const skeleton = (
    <Column gap="lg">
      <Column style={styles.photo}>
        <Skeleton height={photoHeight} radius={radii.xl} />
      </Column>
      <SkeletonRows count={3} />
    </Column>
  );

  return (
    <ScrollBody onRefresh={query.refetch}>
      <QueryView query={query} skeleton={skeleton}>
        {(card) => (
          <>
            <Column style={styles.photo}>
              <PhotoPager key={card.id} photos={card.photos} firstName={card.firstName} minHeight={photoHeight}>
                <Text
                  role="heading"
                  variant={card.firstName.length > MAX_LARGE_NAME_LENGTH ? 'section' : 'title'}
                  color="textOnFill"
                >
                  {formatNameAndAge(card)}
                </Text>
                <ProfileTags profile={card}>
                  <Tag label={GENDER_LABELS[card.gender]} />
                </ProfileTags>
              </PhotoPager>
            </Column>
            {card.bio ? <Text>{card.bio}</Text> : null}
            <SharedPlans plans={card.sharedPlans} />
            <Interests card={card} />
          </>
        )}
      </QueryView>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ photo: { marginHorizontal: spacing.sm - SCREEN_GUTTER } });
