import type { ReportReason } from '@/api/generated';
import type { IconName } from '@/design/icons';

export const REASON_OPTIONS: { reason: ReportReason; label: string; description: string; icon: IconName }[] = [
  {
    reason: 'harassment',
    label: 'Harassment or hate',
    description: 'Insults, slurs or not taking no for an answer',
    icon: 'megaphone-outline',
  },
  {
    reason: 'safety_threat',
    label: 'Threats or danger',
    description: 'Someone could get hurt, here or in person',
    icon: 'warning-outline',
  },
  {
    reason: 'inappropriate_content',
    label: 'Sexual or violent content',
    description: 'In a photo, a message or a description',
    icon: 'eye-off-outline',
  },
  {
    reason: 'underage',
    label: 'Underage or a child at risk',
    description: 'Too young to be here, or lying about their age',
    icon: 'shield-outline',
  },
  {
    reason: 'fake_profile',
    label: 'Fake or misleading',
    description: "Someone else's photos, or made-up details",
    icon: 'person-outline',
  },
  { reason: 'spam', label: 'Spam or a scam', description: 'Advertising or asking for money', icon: 'cash-outline' },
  { reason: 'other', label: 'Something else', description: 'Tell us in your own words', icon: 'ellipsis-horizontal' },
];
