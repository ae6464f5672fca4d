import type { Gender } from '@/api/generated';
import { GENDER_LABELS } from '@/features/profiles/profileLabels';

export const GENDERS = Object.keys(GENDER_LABELS) as Gender[];
