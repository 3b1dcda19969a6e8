import type { Unsubscribe } from '../utils/store';

export interface NotificationContent {
  title: string;
  body: string;
}

export interface WalkNotification extends NotificationContent {
  /** Selects the Resume action instead of Pause. */
  isPaused: boolean;
}

export interface WeeklySchedule {
  /** 0 is Sunday, as in `Date.getDay`. */
  days: number[];
  /** Wall time as `HH:mm`. */
  time: string;
}

export type WalkAction = 'pause' | 'resume';

/** A question about a walk whose Finish or Resume may have been forgotten. */
export type WalkAlert = 'longStop' | 'longPause' | 'pausedWalking';

/** The screen that a notification press opens. */
export type NotificationTarget =
  | 'walk'
  | 'activeWalk'
  | 'finishWalk'
  | 'community'
  | 'leaderboard'
  | 'acrossIreland'
  | `county:${string}`;

export interface CommunityMessage extends NotificationContent {
  /** Defaults to `community`. */
  target?: NotificationTarget;
}

export interface NotificationListener {
  /** The adapter awaits the result, because it may run in a headless task. */
  onWalkAction(action: WalkAction): Promise<void>;
  onReminderDelivered(): Promise<void>;
  onPress(target: NotificationTarget): void;
}

export interface NotificationService {
  /** On Android, the first call starts the foreground service, so the app must be visible. */
  showWalkNotification(notification: WalkNotification): Promise<void>;
  /** Also stops the foreground service. */
  hideWalkNotification(): Promise<void>;
  showWalkAlert(alert: WalkAlert, content: NotificationContent): Promise<void>;
  /** Replaces the same `alert`, shown or scheduled. */
  scheduleWalkAlert(
    alert: WalkAlert,
    timeMs: number,
    content: NotificationContent,
  ): Promise<void>;
  cancelWalkAlert(alert: WalkAlert): Promise<void>;
  /** Replaces all scheduled reminders. */
  scheduleReminders(
    schedule: WeeklySchedule,
    content: NotificationContent,
  ): Promise<void>;
  cancelReminders(): Promise<void>;
  showCommunityNotification(
    id: string,
    message: CommunityMessage,
  ): Promise<void>;
  addListener(listener: NotificationListener): Unsubscribe;
}
