import type { ReportReason } from '@/api/generated';
import type { IconName } from '@/design/icons';

export const REASON_OPTIONS: { value: ReportReason; label: string; icon: IconName }[] = [
  { value: 'harassment', label: 'Harassment or hate', icon: 'megaphone-outline' },
  { value: 'safety_threat', label: 'Threats or danger', icon: 'warning-outline' },
  { value: 'inappropriate_content', label: 'Sexual or violent content', icon: 'eye-off-outline' },
  { value: 'underage', label: 'Underage or a child at risk', icon: 'shield-outline' },
  { value: 'fake_profile', label: 'Fake or misleading', icon: 'person-outline' },
  { value: 'spam', label: 'Spam or a scam', icon: 'cash-outline' },
  { value: 'other', label: 'Something else', icon: 'ellipsis-horizontal' },
];
