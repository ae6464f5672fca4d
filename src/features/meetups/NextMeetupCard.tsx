import { useNavigation } from '@react-navigation/native';
import { DateTile } from '@/components/DateTile';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { formatDateTime } from '@/lib/dates';
import { getLocalDateTime } from '@/lib/timeZones';
import { formatMeetupTitle } from './meetupLabels';
import { useUpcomingMeetups } from './meetupQueries';

export function NextMeetupCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const meetup = useUpcomingMeetups().data?.[0];
  if (!meetup) return null;
  const { id, startsAt, place } = meetup;

  return (
    <Touchable onPress={() => navigation.navigate('MeetupDetail', { meetupId: id })} style={styles.card}>
      <DateTile date={getLocalDateTime(startsAt, place.timeZone).date} heading="month" />
      <Column isFlexible>
        <Text variant="overline" color="brandTextOnInverse">
          Next up
        </Text>
        <Text variant="bodyBold" color="textOnFill" numberOfLines={2}>
          {formatMeetupTitle(meetup)}
        </Text>
        <Text variant="small" color="textSecondaryOnInverse">
          {formatDateTime(startsAt, place.timeZone)}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color="textOnFill" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.surfaceInverse,
  },
}));
