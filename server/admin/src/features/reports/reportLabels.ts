import type { ReportReason, ReportStatus, ReportTargetType } from '../../api/generated';
import type { Tone } from '../../design/colors.ts';

export const REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Harassment or hate',
  safety_threat: 'Threats or danger',
  inappropriate_content: 'Sexual or violent content',
  underage: 'Underage or a child at risk',
  fake_profile: 'Fake or misleading',
  spam: 'Spam or a scam',
  other: 'Something else',
};

export const TARGET_LABELS: Record<ReportTargetType, string> = {
  profile: 'Profile of',
  event: 'Event by',
  message: 'Message from',
};

export const STATUS_LABELS: Record<ReportStatus, string> = {
  open: 'Open',
  actioned: 'Action taken',
  dismissed: 'Dismissed',
};

export const STATUS_TONES: Record<ReportStatus, Tone> = { open: 'accent', actioned: 'success', dismissed: 'neutral' };
