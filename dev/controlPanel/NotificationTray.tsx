import { type ReactElement, useSyncExternalStore } from 'react';
import type { FakeNotificationScheduler } from '../fakes/fakeNotificationScheduler';

interface NotificationTrayProps {
  scheduler: FakeNotificationScheduler;
}

export function NotificationTray({
  scheduler,
}: NotificationTrayProps): ReactElement {
  const notifications = useSyncExternalStore(
    listener => scheduler.trayChanges.subscribe(listener),
    () => scheduler.displayed,
  );
  return (
    <div role="log" aria-label="Notifications">
      {notifications.map(({ id, title, body }) => (
        <div key={id} className="notification">
          <button onClick={() => scheduler.press(id)}>
            <strong>{title}</strong> {body}
          </button>
          <button
            aria-label="Dismiss notification"
            onClick={() => scheduler.dismiss(id)}
          >
            ✕
          </button>
        </div>
      ))}
    </div>
  );
}
