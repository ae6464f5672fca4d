import type { EventDetail } from '@/api/generated';
import { HeroHeader } from '@/components/HeroHeader';
import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/MenuSheet';
import { useDisclosure } from '@/components/useDisclosure';
import { useEventMenuItems } from '../hooks/useEventMenuItems';
import { useShareEvent } from '../hooks/useShareEvent';

export function EventHeader({ event, isHeroHidden }: { event: EventDetail; isHeroHidden: boolean }) {
  const menu = useDisclosure();
  const menuItems = useEventMenuItems(event);
  const shareEvent = useShareEvent(event);
  return (
    <>
      <HeroHeader title={event.title} isHeroHidden={isHeroHidden}>
        {event.status === 'published' && (
          <IconButton icon="share-outline" label="Share event" isFloating={!isHeroHidden} onPress={shareEvent} />
        )}
        {menuItems.length > 0 && (
          <IconButton icon="ellipsis-horizontal" label="Event options" isFloating={!isHeroHidden} onPress={menu.open} />
        )}
      </HeroHeader>
      <MenuSheet title="Event options" items={menuItems} isOpen={menu.isOpen} onClose={menu.close} />
    </>
  );
}
