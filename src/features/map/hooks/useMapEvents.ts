import { useEffect } from 'react';
import type { EventMarker, EventMarkerList } from '@/api/generated';
import { getToday } from '@/lib/dates';
import { getLocalDateTime } from '@/lib/timeZones';
import { createPersistedStore } from '@/platform/persistedStore';
import { useEventMarkerList, type AreaQuery } from '../mapQueries';

const useLastList = createPersistedStore<EventMarkerList>({
  storageKey: 'lastEventMarkers',
  scope: 'member',
  initialState: { items: [] },
});

function isTodayOrLater({ startsAt, timeZone }: EventMarker): boolean {
  return getLocalDateTime(startsAt, timeZone).date >= getToday(timeZone);
}

/** The events of `area`. The last loaded ones stay while it loads and offline, also after a restart. */
export function useMapEvents(area: AreaQuery | undefined): EventMarker[] {
  const lastList = useLastList();
  const { data: list } = useEventMarkerList(area);

  useEffect(() => {
    if (list) useLastList.setState(list);
  }, [list]);

  if (!area) return [];
  return list?.items ?? lastList.items.filter(isTodayOrLater);
}
