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
  const { walkNotification, finishPrompt, reminders, communityNotifications } =
    useStore(phone.notifications);
  const hasNotifications =
    walkNotification ?? finishPrompt ?? reminders ?? communityNotifications[0];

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
      {finishPrompt && (
        <NotificationCard
          content={finishPrompt}
          scheduledTime={format(finishPrompt.timeMs, 'HH:mm')}
          onOpen={() => emitPress('finishWalk')}
        />
      )}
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
