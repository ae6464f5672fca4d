import type { IconName } from './icons';

interface CategoryStyle {
  label: string;
  pluralLabel: string;
  icon: IconName;
  color: string;
  /** The second stop of the category's artwork gradient. */
  highlightColor: string;
}

export const CATEGORY_STYLES = {
  cafe: { label: 'Café', pluralLabel: 'Cafés', icon: 'cafe', color: '#A8602A', highlightColor: '#E5A95F' },
  park: { label: 'Park', pluralLabel: 'Parks', icon: 'leaf', color: '#2B8A4B', highlightColor: '#8CC860' },
  restaurant: {
    label: 'Restaurant',
    pluralLabel: 'Restaurants',
    icon: 'restaurant',
    color: '#D9501E',
    highlightColor: '#F5A04A',
  },
  gym: { label: 'Gym', pluralLabel: 'Gyms', icon: 'barbell', color: '#4F5BD5', highlightColor: '#6FA8F0' },
  beach: { label: 'Beach', pluralLabel: 'Beaches', icon: 'sunny', color: '#0E86B8', highlightColor: '#58CDD0' },
  running_route: {
    label: 'Running route',
    pluralLabel: 'Running routes',
    icon: 'walk',
    color: '#0B8577',
    highlightColor: '#52B872',
  },
  activity: {
    label: 'Activity',
    pluralLabel: 'Activities',
    icon: 'tennisball',
    color: '#B07800',
    highlightColor: '#E8BE3F',
  },
  concert: {
    label: 'Concert venue',
    pluralLabel: 'Concerts',
    icon: 'musical-notes',
    color: '#9240CF',
    highlightColor: '#E35A94',
  },
  community: {
    label: 'Community',
    pluralLabel: 'Community',
    icon: 'people',
    color: '#5B6B82',
    highlightColor: '#93AAC4',
  },
} satisfies Record<string, CategoryStyle>;

export type CategoryName = keyof typeof CATEGORY_STYLES;

export const PLACE_CATEGORIES = Object.keys(CATEGORY_STYLES) as CategoryName[];
