import { IoShieldCheckmark, IoStorefront } from 'react-icons/io5';
import type { StaffRole } from '../../api/generated';

export const ROLE_LABELS: Record<StaffRole, string> = { partner: 'Venue partner', moderator: 'Moderator' };

export const ROLE_DESCRIPTIONS: Record<StaffRole, string> = {
  partner: 'Publishes offers and sees weekly totals for their own places.',
  moderator: 'Sees reports and member details, and manages places and staff.',
};

export const ROLE_ICONS = {
  partner: { icon: IoStorefront, tone: 'accent' },
  moderator: { icon: IoShieldCheckmark, tone: 'brand' },
} as const;
