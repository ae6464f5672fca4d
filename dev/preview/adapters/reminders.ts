import type { ReminderService } from '@/platform/services';
import { updateDevice, useDeviceStore } from '../deviceStore';

const getPermission = async () => useDeviceStore.getState().reminderPermission;

export const reminders: ReminderService = {
  getPermission,
  async requestPermission() {
    if ((await getPermission()) === 'undetermined') updateDevice({ reminderPermission: 'granted' });
    return getPermission();
  },
  async replaceReminders(scheduled) {
    updateDevice({
      reminders: scheduled.map((reminder) => ({ ...reminder, firesAt: reminder.firesAt.toISOString() })),
    });
  },
  clearReminders: async () => updateDevice({ reminders: [] }),
  onOpen(listener) {
    function reportOpenedReminder() {
      const { openedReminderPath } = useDeviceStore.getState();
      if (openedReminderPath === null) return;
      updateDevice({ openedReminderPath: null });
      listener(openedReminderPath);
    }
    reportOpenedReminder();
    return useDeviceStore.subscribe(reportOpenedReminder);
  },
};
