import { View } from 'react-native';
import type { LedgerEntry, LedgerReason } from '@/api/generated';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { IconName } from '@/design/icons';
import { formatInstantDay } from '@/lib/dates';
import { describeLedgerEntry, formatSignedAmount } from './ledgerLabels';

const REASON_ICONS: Record<LedgerReason, IconName> = {
  signup: 'gift-outline',
  referral: 'person-add-outline',
  checkin: 'checkmark-circle-outline',
  activity: 'trophy-outline',
  unlock_chat: 'lock-open-outline',
  join_event: 'ticket-outline',
  create_event: 'calendar-outline',
  refund: 'arrow-undo-outline',
};

export function LedgerRow({ entry }: { entry: LedgerEntry }) {
  const description = describeLedgerEntry(entry);
  const amount = formatSignedAmount(entry.amount);
  const day = formatInstantDay(entry.createdAt);
  return (
    <View accessible role="group" aria-label={`${description}, ${amount} coins, ${day}`}>
      <ListRow
        leading={<IconTile icon={REASON_ICONS[entry.reason]} />}
        title={description}
        subtitle={day}
        trailing={
          <Text variant="bodyBold" color={entry.amount > 0 ? 'successText' : 'text'}>
            {amount}
          </Text>
        }
      />
    </View>
  );
}
