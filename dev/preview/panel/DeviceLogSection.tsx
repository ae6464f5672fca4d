import { updateDevice, useDeviceStore } from '../deviceStore';

export function DeviceLogSection() {
  const { log, reminders, testNotificationCount } = useDeviceStore();
  return (
    <section>
      <h2>Device log</h2>
      {log.length + reminders.length === 0 && <p>Reminders, shares, calendar entries and directions appear here.</p>}
      {log.toReversed().map(({ type, text }, index) => (
        <p key={log.length - index}>
          <strong>{type}</strong> {text}
        </p>
      ))}
      {reminders.map(({ id, title, firesAt, path }) => (
        <button key={id} onClick={() => updateDevice({ openedReminderPath: path })}>
          {title} <small>Reminder for {new Date(firesAt).toLocaleString()}</small>
        </button>
      ))}
      <button onClick={() => updateDevice({ testNotificationCount: testNotificationCount + 1 })}>
        Send a test notification
      </button>
    </section>
  );
}
