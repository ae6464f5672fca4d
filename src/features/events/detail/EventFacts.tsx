import { useNavigation } from '@react-navigation/native';
import type { EventDetail } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { CategoryTile, IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { CATEGORY_STYLES } from '@/design/categories';
import { sizes } from '@/design/tokens';
import { formatCount, formatDistance, joinDetails } from '@/lib/text';
import { formatEventDate, formatTimeRange } from '../eventLabels';
import { useOpenAttendee } from '../hooks/useOpenAttendee';

/** The time, the place and the host. */
export function EventFacts({ event }: { event: EventDetail }) {
  const navigation = useNavigation();
  const openAttendee = useOpenAttendee();
  const { place, host, hostedEventCount } = event;
  return (
    <>
      <ListRow
        leading={<IconTile icon="calendar-outline" />}
        title={formatEventDate(event)}
        subtitle={formatTimeRange(event)}
      />
      <ListRow
        leading={<CategoryTile category={place.category} />}
        title={place.name}
        subtitle={joinDetails(place.address || CATEGORY_STYLES[place.category].label, formatDistance(event.distanceKm))}
        onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
      />
      <ListRow
        leading={<Avatar photo={host.photo} size={sizes.touchTarget} />}
        title={`Hosted by ${event.role === 'host' ? 'you' : host.firstName}`}
        subtitle={hostedEventCount > 0 ? `${formatCount(hostedEventCount, 'event')} hosted` : 'First time hosting'}
        onPress={() => openAttendee(host.id)}
      />
    </>
  );
}
