import type { EventDetail } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/MenuSheet';
import { FloatingHeader } from '@/components/ScreenHeader';
import { useDisclosure } from '@/components/useDisclosure';
import { useEventMenuItems } from '../hooks/useEventMenuItems';
import { useShareEvent } from '../hooks/useShareEvent';

export function EventHeader({ event }: { event: EventDetail }) {
  const menu = useDisclosure();
  const menuItems = useEventMenuItems(event);
  const shareEvent = useShareEvent(event);
  return (
    <>
      <FloatingHeader>
        {event.status === 'published' && (
          <IconButton icon="share-outline" label="Share event" isFloating onPress={shareEvent} />
        )}
        {menuItems.length > 0 && (
          <IconButton icon="ellipsis-horizontal" label="Event options" isFloating onPress={menu.open} />
        )}
      </FloatingHeader>
      <MenuSheet title="Event options" items={menuItems} isOpen={menu.isOpen} onClose={menu.close} />
    </>
  );
}
