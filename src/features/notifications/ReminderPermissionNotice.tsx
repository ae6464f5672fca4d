import { Hint } from '@/components/Hint';
import { Notice } from '@/components/Notice';
import { useReminderPermission } from '@/features/meetups/useReminderPermission';
import { useServices } from '@/platform/services';

export function ReminderPermissionNotice() {
  const { openSettings } = useServices();
  const isDenied = useReminderPermission() === 'denied';

  if (!isDenied) return <Hint icon="alarm-outline" text="Your phone also reminds you an hour before each meetup." />;
  return (
    <Notice
      icon="alarm"
      tone="accent"
      title="Meetup reminders are off"
      subtitle="Allow notifications in Settings to be reminded an hour before."
      onPress={() => void openSettings()}
    />
  );
}
