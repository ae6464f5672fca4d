import type { MeetupDetail } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { useDisclosure } from '@/components/useDisclosure';
import { SafetyMenu } from '@/features/moderation/SafetyMenu';

export function MeetupMenu({ meetup, isFloating }: { meetup: MeetupDetail; isFloating: boolean }) {
  const menu = useDisclosure();
  if (!meetup.partner) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Meetup options" isFloating={isFloating} onPress={menu.open} />
      <SafetyMenu isOpen={menu.isOpen} onClose={menu.close} person={meetup.partner} matchId={meetup.threadId} />
    </>
  );
}
