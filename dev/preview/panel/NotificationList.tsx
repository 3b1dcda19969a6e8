import { format } from 'date-fns/format';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from '../../../src/hooks/useStore';
import type { NotificationContent } from '../../../src/services/notifications';
import type { Phone } from '../phone/createPhone';

interface NotificationCardProps {
  content: NotificationContent;
  scheduledTime?: string;
  onOpen(): void;
  children?: ReactNode;
}

function NotificationCard({
  content,
  scheduledTime,
  onOpen,
  children,
}: NotificationCardProps): ReactElement {
  return (
    <article>
      <strong>{content.title}</strong>
      <p>{content.body}</p>
      {scheduledTime && <p>Scheduled for {scheduledTime}</p>}
      <div className="buttons">
        <button onClick={onOpen}>Open</button>
        {children}
      </div>
    </article>
  );
}

export function NotificationList({ phone }: { phone: Phone }): ReactElement {
  const { emitPress, emitWalkAction } = phone.notifications;
  const { walkNotification, walkAlerts, reminders, communityNotifications } =
    useStore(phone.notifications);
  const alerts = Object.entries(walkAlerts).filter(([, content]) => content);
  const hasNotifications =
    walkNotification ?? alerts[0] ?? reminders ?? communityNotifications[0];

  return (
    <>
      <h2>Notifications</h2>
      {!hasNotifications && <p>None shown or scheduled.</p>}
      {walkNotification && (
        <NotificationCard
          content={walkNotification}
          onOpen={() => emitPress('activeWalk')}
        >
          {walkNotification.isPaused ? (
            <button onClick={() => emitWalkAction('resume')}>Resume</button>
          ) : (
            <button onClick={() => emitWalkAction('pause')}>Pause</button>
          )}
        </NotificationCard>
      )}
      {alerts.map(([alert, content]) => (
        <NotificationCard
          key={alert}
          content={content}
          scheduledTime={
            content.timeMs ? format(content.timeMs, 'HH:mm') : undefined
          }
          onOpen={() =>
            emitPress(alert === 'pausedWalking' ? 'activeWalk' : 'finishWalk')
          }
        />
      ))}
      {reminders && (
        <NotificationCard
          content={reminders}
          scheduledTime={reminders.time}
          onOpen={() => emitPress('walk')}
        />
      )}
      {communityNotifications.map(notification => (
        <NotificationCard
          key={notification.id}
          content={notification}
          onOpen={() => emitPress(notification.target ?? 'community')}
        />
      ))}
    </>
  );
}
