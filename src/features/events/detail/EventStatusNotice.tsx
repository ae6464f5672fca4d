import type { EventDetail } from '@/api/generated';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useDeclineInvitation, useLeaveWaitlist } from '../eventMutations';

function InvitationNotice({ event }: { event: EventDetail }) {
  const decline = useDeclineInvitation(event.id);
  return (
    <Notice
      icon="mail"
      tone="brand"
      title="You're invited"
      subtitle={`By ${event.host.firstName}`}
      trailing={
        <Button label="Decline" variant="soft" isCompact isLoading={decline.isPending} onPress={decline.mutate} />
      }
    />
  );
}

function WaitlistNotice({ event }: { event: EventDetail }) {
  const leave = useLeaveWaitlist(event.id);
  const { canJoin } = event.actions;
  return (
    <Notice
      icon="hourglass"
      tone="accent"
      title={canJoin ? 'A spot has opened' : "You're on the waitlist"}
      subtitle={canJoin ? 'The first to join gets it' : "We'll tell you if a spot opens"}
      trailing={
        <Button
          label="Leave"
          accessibilityLabel="Leave waitlist"
          variant="plain"
          isCompact
          isLoading={leave.isPending}
          onPress={leave.mutate}
        />
      }
    />
  );
}

/** Says what has happened to the event, or else what the member's part in it is. */
export function EventStatusNotice({ event }: { event: EventDetail }) {
  const { status, role, actions, waitlistCount } = event;
  if (role === 'removed') {
    return (
      <Notice icon="remove-circle" tone="danger" title="The host removed you" subtitle="Your coins were refunded" />
    );
  }
  if (status === 'cancelled') {
    const subtitle = 'Everyone who had joined was refunded';
    return <Notice icon="close-circle" tone="danger" title="This event was cancelled" subtitle={subtitle} />;
  }
  if (status === 'finished') return <Notice icon="flag" tone="muted" title="This event has ended" />;
  if (status === 'started') return <Notice icon="radio" tone="success" title="Happening now" />;
  if (actions.canDeclineInvitation) return <InvitationNotice event={event} />;
  if (actions.canLeaveWaitlist) return <WaitlistNotice event={event} />;
  if (role === 'joined') {
    return (
      <Notice icon="checkmark-circle" tone="success" title="You're going" subtitle="Say hello in the group chat" />
    );
  }
  if (role !== 'host') return null;
  const subtitle = waitlistCount > 0 ? `${waitlistCount} on the waitlist` : "We'll tell you when someone joins";
  return <Notice icon="star" tone="brand" title="You're hosting" subtitle={subtitle} />;
}
