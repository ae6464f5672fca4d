import type { IconType } from 'react-icons';
import {
  IoBulb,
  IoCalendar,
  IoChatbubble,
  IoEye,
  IoEyeOff,
  IoFlag,
  IoImage,
  IoKey,
  IoLocation,
  IoLockClosed,
  IoLockOpen,
  IoPricetag,
} from 'react-icons/io5';
import type { AuditAction } from '../../api/generated';
import type { Tone } from '../../design/colors.ts';

export const AUDIT_ACTION_STYLES: Record<AuditAction, { label: string; icon: IconType; tone: Tone }> = {
  dismiss_report: { label: 'Dismissed a report', icon: IoFlag, tone: 'neutral' },
  close_report: { label: 'Marked a report as handled', icon: IoFlag, tone: 'success' },
  remove_message: { label: 'Removed a message', icon: IoChatbubble, tone: 'danger' },
  remove_photo: { label: 'Removed a photo', icon: IoImage, tone: 'danger' },
  cancel_event: { label: 'Cancelled an event', icon: IoCalendar, tone: 'danger' },
  suspend_member: { label: 'Suspended a member', icon: IoLockClosed, tone: 'danger' },
  restore_member: { label: 'Restored a member', icon: IoLockOpen, tone: 'success' },
  approve_suggestion: { label: 'Approved a suggestion', icon: IoBulb, tone: 'success' },
  reject_suggestion: { label: 'Rejected a suggestion', icon: IoBulb, tone: 'neutral' },
  create_place: { label: 'Added a place', icon: IoLocation, tone: 'success' },
  update_place: { label: 'Edited a place', icon: IoLocation, tone: 'neutral' },
  hide_place: { label: 'Hid a place', icon: IoEyeOff, tone: 'danger' },
  publish_place: { label: 'Showed a place again', icon: IoEye, tone: 'success' },
  add_staff: { label: 'Gave console access', icon: IoKey, tone: 'success' },
  update_staff: { label: 'Changed console access', icon: IoKey, tone: 'neutral' },
  remove_staff: { label: 'Removed console access', icon: IoKey, tone: 'danger' },
  create_offer: { label: 'Published an offer', icon: IoPricetag, tone: 'accent' },
  update_offer: { label: 'Edited an offer', icon: IoPricetag, tone: 'accent' },
  end_offer: { label: 'Ended an offer', icon: IoPricetag, tone: 'neutral' },
};
