import { useEffect, useState } from 'react';
import { useIsAppActive } from '@/api/useIsAppActive';
import { useServices, type PermissionStatus } from '@/platform/services';

/** Read on each return to the foreground, since the member can change it in Settings. `undefined` until then. */
export function useReminderPermission(): PermissionStatus | undefined {
  const { reminders } = useServices();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState<PermissionStatus>();

  useEffect(() => {
    if (isAppActive) void reminders.getPermission().then(setPermission);
  }, [reminders, isAppActive]);
  return permission;
}
