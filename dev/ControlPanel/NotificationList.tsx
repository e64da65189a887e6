import type { FakeDevice } from '@dev/Fakes/createFakeDevice';
import { OWN_APP_LABEL } from '@dev/Fakes/FakeNotificationService';
import { formatCount } from '@Utils/formatCount';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { Row } from './Controls';

interface NotificationCardProps {
  source: string;
  title: string;
  body: string;
  children: ReactNode;
}

function NotificationCard({ source, title, body, children }: NotificationCardProps): ReactElement {
  return (
    <article className="notification" aria-label={title}>
      <small className="secondary">{source}</small>
      <b>{title}</b>
      <p>{body}</p>
      <Row>{children}</Row>
    </article>
  );
}

interface NotificationListProps {
  device: FakeDevice;
  /** Called when a press on a notification brings Evenhour to the front. */
  onOpen?: () => void;
}

export function NotificationList({ device, onOpen }: NotificationListProps): ReactElement {
  const { notifications, foreground } = device;
  const { countdown, delivered, scheduledReminders } = useStore(notifications.state);

  const openWith = (press: () => Promise<void>): void => {
    foreground.showLauncher();
    onOpen?.();
    void press();
  };

  return (
    <>
      {countdown !== null && (
        <NotificationCard source={`${OWN_APP_LABEL} · ongoing`} {...countdown}>
          <button onClick={() => openWith(() => notifications.pressCountdown())}>Open</button>
        </NotificationCard>
      )}
      {[...delivered].reverse().map(({ id, appLabel, title, body, isSilenced, reminder }) => (
        <NotificationCard
          key={id}
          source={isSilenced ? `${appLabel} · silenced` : appLabel}
          title={title}
          body={body}
        >
          {reminder !== null && (
            <>
              <button onClick={() => openWith(() => notifications.pressReminder(id))}>Open</button>
              {reminder.hasDoneAction && (
                <button onClick={() => notifications.pressReminderDone(id)}>Done</button>
              )}
            </>
          )}
          <button onClick={() => notifications.dismiss(id)}>Dismiss</button>
        </NotificationCard>
      ))}
      <small className="secondary">
        {delivered.length} delivered, {formatCount(scheduledReminders.length, 'reminder')} scheduled
      </small>
    </>
  );
}
