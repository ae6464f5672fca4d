import type { IconType } from 'react-icons';
import {
  IoBarbell,
  IoCafe,
  IoLeaf,
  IoMusicalNotes,
  IoPeople,
  IoRestaurant,
  IoSunny,
  IoTennisball,
  IoWalk,
} from 'react-icons/io5';
import type { PlaceCategory } from '../api/generated';

export const CATEGORY_STYLES: Record<PlaceCategory, { label: string; icon: IconType; color: string }> = {
  cafe: { label: 'Café', icon: IoCafe, color: '#A8602A' },
  park: { label: 'Park', icon: IoLeaf, color: '#2B8A4B' },
  restaurant: { label: 'Restaurant', icon: IoRestaurant, color: '#D9501E' },
  gym: { label: 'Gym', icon: IoBarbell, color: '#4F5BD5' },
  beach: { label: 'Beach', icon: IoSunny, color: '#0E86B8' },
  running_route: { label: 'Running route', icon: IoWalk, color: '#0B8577' },
  activity: { label: 'Activity', icon: IoTennisball, color: '#B07800' },
  concert: { label: 'Concert venue', icon: IoMusicalNotes, color: '#9240CF' },
  community: { label: 'Community', icon: IoPeople, color: '#5B6B82' },
};
