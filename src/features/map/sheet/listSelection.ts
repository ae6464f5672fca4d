import { create } from 'zustand';
import type { ActivityType } from '@/api/generated';

/** Outlives the lists, which unmount whenever the member lowers the sheet to move the map. */
export const useListSelection = create<{ listName: 'places' | 'people'; activityType?: ActivityType }>(() => ({
  listName: 'places',
}));
