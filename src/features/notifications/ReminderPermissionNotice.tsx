import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Hint } from '@/components/Hint';
import { Notice } from '@/components/Notice';
import { useServices } from '@/platform/services';

export function ReminderPermissionNotice() {
  const { reminders, openSettings } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    const readPermission = () => void reminders.getPermission().then((status) => setIsDenied(status === 'denied'));
    readPermission();
    return focusManager.subscribe(readPermission);
  }, [reminders]);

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
