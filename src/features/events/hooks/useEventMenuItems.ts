import { useNavigation } from '@react-navigation/native';
import type { EventDetail } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { confirmAction } from '@/components/ConfirmationHost';
import type { MenuItem } from '@/components/MenuSheet';
import { hasEventEnded } from '../eventLabels';
import { useCancelEvent, useLeaveEvent } from '../eventMutations';

function useCancelItem({ id, joinCost }: EventDetail): MenuItem {
  const { costs } = useRules();
  const cancellation = useCancelEvent(id);

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      title: 'Cancel this event?',
      message: `Everyone who joined is told and gets ${joinCost} coins back. You get your ${costs.create_event} back too.`,
      confirmLabel: 'Cancel and refund',
      cancelLabel: 'Keep the event',
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate();
  }

  return {
    icon: 'close-circle-outline',
    label: 'Cancel event',
    isDestructive: true,
    onPress: () => void confirmCancellation(),
  };
}

function useLeaveItem(event: EventDetail): MenuItem {
  const leave = useLeaveEvent(event.id);

  async function confirmLeaving() {
    const isConfirmed = await confirmAction({
      title: 'Leave this event?',
      message: hasEventEnded(event)
        ? "You'll leave its group chat too."
        : `You'll lose your spot and the group chat. Your ${event.joinCost} coins aren't refunded.`,
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      isDestructive: true,
    });
    if (isConfirmed) leave.mutate();
  }

  return { icon: 'exit-outline', label: 'Leave event', isDestructive: true, onPress: () => void confirmLeaving() };
}

export function useEventMenuItems(event: EventDetail): MenuItem[] {
  const navigation = useNavigation();
  const cancelItem = useCancelItem(event);
  const leaveItem = useLeaveItem(event);
  const { id: eventId, actions, host } = event;
  const person = { id: host.id, firstName: host.firstName };

  const items: (MenuItem | false)[] = [
    actions.canEdit && {
      icon: 'create-outline',
      label: 'Edit event',
      onPress: () => navigation.navigate('EditEvent', { eventId }),
    },
    actions.canRemoveAttendees && {
      icon: 'people-outline',
      label: 'Manage attendees',
      onPress: () => navigation.navigate('EventAttendees', { eventId }),
    },
    actions.canReport && {
      icon: 'flag-outline',
      label: 'Report event',
      onPress: () => navigation.navigate('Report', { targetType: 'event', targetId: eventId, person }),
    },
    actions.canLeave && leaveItem,
    actions.canCancel && cancelItem,
  ];
  return items.filter((item) => item !== false);
}
