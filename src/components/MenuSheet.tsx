import type { IconName } from '@/design/icons';
import { Column } from './layout';
import { ActionRow } from './SettingsRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A list of actions. Choosing one closes the sheet. */
export function MenuSheet({ items, ...sheet }: SheetProps & { items: MenuItem[] }) {
  return (
    <Sheet {...sheet}>
      <Column>
        {items.map(({ onPress, ...item }) => (
          <ActionRow
            key={item.label}
            {...item}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
