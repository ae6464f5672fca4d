import { useNavigation } from '@react-navigation/native';
import type { EventDetail } from '@/api/generated';
import type { MenuItem } from '@/components/MenuSheet';
import { useCancelEvent, useLeaveEvent } from '../eventMutations';

export function useEventMenuItems(event: EventDetail): MenuItem[] {
  const navigation = useNavigation();
  const cancellation = useCancelEvent(event);
  const leave = useLeaveEvent(event);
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
      isDestructive: true,
      onPress: () => navigation.navigate('Report', { targetType: 'event', targetId: eventId, person }),
    },
    actions.canLeave && {
      icon: 'exit-outline',
      label: 'Leave event',
      isDestructive: true,
      onPress: leave.confirmAndMutate,
    },
    actions.canCancel && {
      icon: 'close-circle-outline',
      label: 'Cancel event',
      isDestructive: true,
      onPress: cancellation.confirmAndMutate,
    },
  ];
  return items.filter((item) => item !== false);
}
