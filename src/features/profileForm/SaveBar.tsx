import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';

interface SaveBarProps {
  label?: string;
  isSaving: boolean;
  onSave: () => void;
}

export function SaveBar({ label = 'Save', isSaving, onSave }: SaveBarProps) {
  const isOnline = useIsOnline();
  return (
    <ActionBar note={isOnline ? undefined : 'Saving needs a connection.'}>
      <Button label={label} isLoading={isSaving} isDisabled={!isOnline} onPress={onSave} />
    </ActionBar>
  );
}
