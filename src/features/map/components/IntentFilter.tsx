import type { SingleIntent } from '@/api/generated';
import { Chip } from '@/components/Chip';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { useDisclosure } from '@/components/useDisclosure';
import { INTENT_STYLES } from '@/features/profiles/profileLabels';

const ANY_INTENT_LABEL = 'Friends or dating';

const INTENT_OPTIONS = [
  { ...INTENT_STYLES.both, value: undefined, label: ANY_INTENT_LABEL },
  { ...INTENT_STYLES.friends, value: 'friends' },
  { ...INTENT_STYLES.dating, value: 'dating' },
] as const;

interface IntentFilterProps {
  value: SingleIntent | undefined;
  onChange: (intent: SingleIntent | undefined) => void;
}

export function IntentFilter({ value, onChange }: IntentFilterProps) {
  const sheet = useDisclosure();
  return (
    <>
      <Chip
        label={value ? INTENT_STYLES[value].label : ANY_INTENT_LABEL}
        isSelected={value !== undefined}
        isFloating
        hasMenu
        onPress={sheet.open}
      />
      <ChoiceSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title="What are you up for?"
        options={INTENT_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
