import type { SingleIntent } from '@/api/generated';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/layout';
import { Chevron, ListRow } from '@/components/ListRow';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { INTENT_STYLES } from '@/features/profiles/profileLabels';
import { describeReceivedLike, LIKE_BUTTON_STYLES } from './likeLabels';

const OPTIONS: { intent: SingleIntent; description: string }[] = [
  { intent: 'friends', description: 'Good company, nothing more implied' },
  { intent: 'dating', description: "A date if you both choose this, otherwise you'll match as friends" },
];

interface LikeIntentSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  firstName: string;
  receivedLikeIntent: SingleIntent | null;
  onChoose: (intent: SingleIntent) => void;
}

export function LikeIntentSheet({ firstName, receivedLikeIntent, onChoose, ...sheet }: LikeIntentSheetProps) {
  const subtitle = receivedLikeIntent
    ? describeReceivedLike(firstName, receivedLikeIntent)
    : `You and ${firstName} are both open to either.`;

  function chooseIntent(intent: SingleIntent) {
    sheet.onClose();
    onChoose(intent);
  }

  return (
    <Sheet {...sheet} title="Friend or date?" subtitle={subtitle}>
      <Column gap="sm">
        {OPTIONS.map(({ intent, description }) => (
          <Card key={intent} onPress={() => chooseIntent(intent)}>
            <ListRow
              leading={<IconTile icon={LIKE_BUTTON_STYLES[intent].icon} tone={INTENT_STYLES[intent].tone} />}
              title={LIKE_BUTTON_STYLES[intent].label}
              subtitle={description}
              trailing={<Chevron />}
            />
          </Card>
        ))}
      </Column>
    </Sheet>
  );
}
