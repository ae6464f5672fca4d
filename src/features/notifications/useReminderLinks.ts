import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/platform/services';

/** Opens the screen of a tapped reminder, including the one that launched the app. */
export function useReminderLinks(): void {
  const { reminders } = useServices();
  const openPath = useEffectEvent(useLinkTo());
  // The tap passes through state because, on a cold start, it is reported before the navigator has mounted.
  const [tap, setTap] = useState<{ path: string }>();

  useEffect(() => reminders.onOpen((path) => setTap({ path })), [reminders]);
  useEffect(() => {
    if (tap) openPath(tap.path);
  }, [tap]);
}
