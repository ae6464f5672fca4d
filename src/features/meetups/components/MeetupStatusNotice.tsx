import type { MeetupDetail } from '@/api/generated';
import { Notice } from '@/components/Notice';
import { isMeetupOpen } from '../meetupState';

export function MeetupStatusNotice({ meetup }: { meetup: MeetupDetail }) {
  const { status, checkedInAt, checkinReward } = meetup;

  if (status === 'cancelled') {
    return (
      <Notice icon="close-circle" tone="danger" title="This meetup was cancelled" subtitle="There's no need to go." />
    );
  }
  if (checkedInAt && status === 'missed') {
    const subtitle = `Thanks for showing up. You keep your ${checkinReward} coins.`;
    return <Notice icon="time" tone="muted" title="Only you checked in" subtitle={subtitle} />;
  }
  if (checkedInAt) {
    const title = isMeetupOpen(meetup) ? "You're checked in" : 'You met!';
    return (
      <Notice icon="checkmark-circle" tone="success" title={title} subtitle={`You earned ${checkinReward} coins.`} />
    );
  }
  if (isMeetupOpen(meetup)) return null;
  return <Notice icon="time" tone="muted" title="Check-in has closed" subtitle="Plans change. There's no penalty." />;
}
