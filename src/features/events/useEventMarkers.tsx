import { useNavigation } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { daysInWeek } from 'date-fns/constants';
import { useEffect, useMemo } from 'react';
import { getData } from '@/api/client';
import { listEventMarkers, type EventMarker, type EventMarkerList, type ListEventMarkersData } from '@/api/generated';
import { countDaysUntil, formatDate, formatDateTime, formatLocalTime } from '@/lib/dates';
import { getLocalDateTime } from '@/lib/timeZones';
import type { MapMarker } from '@/platform/mapView';
import { createPersistedStore } from '@/platform/persistedStore';
import { EventMarkerLabel } from './components/EventMarkerLabel';

const VIEWPORT_CACHE_LIFETIME_MS = 60_000;

const useLastMarkerList = createPersistedStore<EventMarkerList>({
  storageKey: 'lastEventMarkers',
  scope: 'member',
  initialState: { items: [] },
});

function countDaysUntilStart({ startsAt, timeZone }: EventMarker): number {
  return countDaysUntil(getLocalDateTime(startsAt, timeZone).date, timeZone);
}

/** "Today 19:00", "Sun 19:00" within the coming week, otherwise "23 Jan". */
function formatMarkerText(marker: EventMarker): string {
  const { date, time } = getLocalDateTime(marker.startsAt, marker.timeZone);
  const dayCount = countDaysUntilStart(marker);
  if (dayCount >= daysInWeek) return formatDate(date, 'd MMM');
  return `${dayCount === 0 ? 'Today' : formatDate(date, 'EEE')} ${formatLocalTime(time)}`;
}

/** The events of a viewport. The last loaded ones stay while `query` loads and offline, also after a restart. */
export function useEventMarkers(query: ListEventMarkersData['query'] | undefined): MapMarker[] {
  const navigation = useNavigation();
  const lastList = useLastMarkerList();
  const { data: list } = useQuery({
    queryKey: ['listEventMarkers', query],
    queryFn: query ? () => getData(listEventMarkers({ query })) : skipToken,
    gcTime: VIEWPORT_CACHE_LIFETIME_MS,
  });

  useEffect(() => {
    if (list) useLastMarkerList.setState(list);
  }, [list]);

  return useMemo(() => {
    const markers = list?.items ?? lastList.items.filter((marker) => countDaysUntilStart(marker) >= 0);
    return markers.map((marker) => {
      const text = formatMarkerText(marker);
      return {
        id: `event-${marker.id}`,
        position: { lat: marker.lat, lng: marker.lng },
        accessibilityLabel: `Event: ${marker.title}, ${formatDateTime(marker.startsAt, marker.timeZone)}`,
        content: <EventMarkerLabel text={text} />,
        contentKey: text,
        onPress: () => navigation.navigate('EventDetail', { eventId: marker.id }),
      };
    });
  }, [list, lastList, navigation]);
}
