import type { Bill, Gender, Intent, ProfileSummary } from '@/api/generated';
import type { Tone } from '@/design/colors';
import type { IconName } from '@/design/icons';

export const INTENT_STYLES: Record<Intent, { label: string; icon: IconName; tone: Tone }> = {
  friends: { label: 'Friends', icon: 'people', tone: 'friends' },
  dating: { label: 'Dating', icon: 'heart', tone: 'brand' },
  both: { label: 'Open to both', icon: 'sparkles', tone: 'both' },
};

export const BILL_PREFERENCE_LABELS: Record<Bill, string> = {
  treat: 'Likes to treat',
  split: 'Splits the bill',
  invited: 'Likes to be invited',
};

export const GENDER_LABELS: Record<Gender, string> = { woman: 'Woman', man: 'Man', non_binary: 'Non-binary' };

export function formatNameAndAge({ firstName, age }: Pick<ProfileSummary, 'firstName' | 'age'>): string {
  return `${firstName}, ${age}`;
}
