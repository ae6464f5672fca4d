import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '../ActionBar';
import { Button } from '../Button';

interface SubmitBarProps {
  label: string;
  isSubmitting: boolean;
  onSubmit: () => void;
}

/** The action bar of a form that needs a connection. */
export function SubmitBar({ label, isSubmitting, onSubmit }: SubmitBarProps) {
  const isOnline = useIsOnline();
  return (
    <ActionBar note={isOnline ? undefined : "You can finish this when you're back online."}>
      <Button label={label} isLoading={isSubmitting} isDisabled={!isOnline} onPress={onSubmit} />
    </ActionBar>
  );
}
