import { StyleSheet } from 'react-native';
import type { DayPeriod, PlaceDetail } from '@/api/generated';
import { AvatarStack } from '@/components/Avatar';
import { Hint } from '@/components/Hint';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { useGoingMembers } from '@/features/places/placeQueries';
import { formatCount } from '@/lib/text';
import { formatDayPeriod } from '../planLabels';

const MAX_AVATAR_COUNT = 3;

interface PlanAudienceProps {
  place: PlaceDetail;
  date: string;
  dayPeriod: DayPeriod;
}

function GoingPreview({ place, date, dayPeriod, goingCount }: PlanAudienceProps & { goingCount: number }) {
  const members = useGoingMembers(place.id, { date, dayPeriod }).data ?? [];
  return (
    <>
      <AvatarStack photos={members.slice(0, MAX_AVATAR_COUNT).flatMap(({ profile }) => profile.photo ?? [])} />
      <Text variant="smallBold">{`${formatCount(goingCount, 'person is', 'people are')} going that ${dayPeriod} too`}</Text>
    </>
  );
}

/** Who else is going at the chosen time, and what they see of the plan. */
export function PlanAudience(props: PlanAudienceProps) {
  const { place, date, dayPeriod } = props;
  const { visible: isVisible } = useOwnProfile();
  const goingCount = place.goingDays.find((day) => day.date === date)?.countByDayPeriod[dayPeriod] ?? 0;
  const visibilityText = isVisible
    ? `Others see “${formatDayPeriod(props, place.timeZone)}”, not your times.`
    : "You're hidden from Going lists, so nobody sees this plan.";

  return (
    <>
      <Row gap="xs" style={styles.going}>
        {goingCount > 0 ? (
          <GoingPreview {...props} goingCount={goingCount} />
        ) : (
          <Hint icon="people-outline" text={`You'd be the first one going that ${dayPeriod}.`} />
        )}
      </Row>
      <Hint icon="eye-off-outline" text={visibilityText} />
    </>
  );
}

// As tall as the avatars, so that the sheet keeps its height from one day to the next.
const styles = StyleSheet.create({ going: { minHeight: 30 } });
