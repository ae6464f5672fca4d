import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import type { SheetProps } from '@/components/Sheet';

interface PhotoMenuProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  index: number;
  photoCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (index: number) => void;
}

/** Does with buttons what dragging does. */
export function PhotoMenu({ index, photoCount, onMove, onRemove, ...sheet }: PhotoMenuProps) {
  const items: MenuItem[] = [];
  if (index > 0) items.push({ icon: 'star-outline', label: 'Make main photo', onPress: () => onMove(index, 0) });
  if (index > 1) items.push({ icon: 'arrow-back', label: 'Move earlier', onPress: () => onMove(index, index - 1) });
  if (index < photoCount - 1) {
    items.push({ icon: 'arrow-forward', label: 'Move later', onPress: () => onMove(index, index + 1) });
  }
  items.push({ icon: 'trash-outline', label: 'Remove', isDestructive: true, onPress: () => onRemove(index) });

  return <MenuSheet {...sheet} title={`Photo ${index + 1}`} items={items} />;
}
