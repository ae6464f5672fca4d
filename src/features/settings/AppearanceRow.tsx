import { ChoiceSheet } from '@/components/ChoiceSheet';
import { SettingsRow } from '@/components/SettingsRow';
import { useDisclosure } from '@/components/useDisclosure';
import { useAppearanceStore } from './appearanceStore';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
] as const;

export function AppearanceRow() {
  const { mode } = useAppearanceStore();
  const sheet = useDisclosure();
  const selectedOption = APPEARANCE_OPTIONS.find(({ value }) => value === mode);
  return (
    <>
      <SettingsRow icon="contrast" label="Appearance" value={selectedOption?.label} onPress={sheet.open} />
      <ChoiceSheet
        title="Appearance"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={APPEARANCE_OPTIONS}
        value={mode}
        onChange={(newMode) => useAppearanceStore.setState({ mode: newMode })}
      />
    </>
  );
}
