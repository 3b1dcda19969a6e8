import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import {
  createTrack,
  type TrackOptions,
} from '../../dev/preview/phone/sampleTracks';
import type { PhoneSettings } from '../../dev/preview/phone/phoneSettings';
import { parseTrackCsv } from '../../dev/replay/parseTrackCsv';
import { createSampleWalk } from '../../dev/seed/sampleWalk';
import type { NotificationState, PermissionState } from '../../dev/standIns';
import { BELFAST } from '../../dev/streets/cities';
import { createStreetRoute } from '../../dev/streets/createStreetRoute';
import type { Credentials } from '../../src/account/types';
import { calculatePathLengthM } from '../../src/domain/geometry';
import type { LocationFix } from '../../src/services/location';
import type {
  NotificationTarget,
  WalkAction,
} from '../../src/services/notifications';
import type { Coordinate } from '../../src/types/geo';
import { TestMap } from './TestMap';
import { resolveWalkOptions, type TestWalkOptions } from './testWalks';

const ROUTE_SECTION_M = 2450;

/** Drives the preview's stand-ins. Tests use `page` for what the user sees and taps. */
export class TestPhone {
  readonly map: TestMap;
  private readonly route: Coordinate[] = [];
  private replayedDistanceM = 0;

  constructor(readonly page: Page) {
    this.map = new TestMap(page);
  }

  /** Opens the app with its stored state: on Welcome, the first time. */
  async openApp(): Promise<void> {
    await this.page.goto('/');
    await this.page.waitForFunction(
      () => window.preview?.runtime.startupStatus.getState() === 'ready',
    );
    await this.page.addStyleTag({ content: '.panel-toggle { display: none }' });
  }

  /** Acts as a process kill followed by a launch. */
  async restartApp(): Promise<void> {
    await this.openApp();
  }

  async openAsGuest(): Promise<void> {
    await this.openApp();
    await this.page.evaluate(() =>
      window.preview.runtime.session.continueAsGuest(),
    );
    await this.restartApp();
  }

  /** Opens the Walk tab, signed in and with the account's walks downloaded. */
  async openAsAccount({ email, password }: Credentials): Promise<void> {
    await this.openApp();
    await this.page.evaluate(
      async credentials => {
        await window.preview.runtime.session.signIn(credentials);
        await window.preview.runtime.syncQueue.flushSyncQueue();
      },
      { email, password },
    );
    await this.restartApp();
  }

  async openTab(
    name: 'Walk' | 'History' | 'Community' | 'Profile',
  ): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Saves walks to the history as the recorder does, so an account then syncs them. */
  async addWalks(walkOptions: TestWalkOptions[]): Promise<void> {
    const walks = walkOptions.map(resolveWalkOptions).map(options => ({
      walk: createSampleWalk(options),
      isShared: options.isShared,
    }));
    await this.page.evaluate(async entries => {
      for (const { walk, isShared } of entries) {
        await window.preview.runtime.walkHistory.addWalk(walk, { isShared });
      }
    }, walks);
  }

  /** Walks on along Belfast's streets from where the previous call ended. */
  async replayDistance(options: Omit<TrackOptions, 'offsetM'>): Promise<void> {
    const offsetM = this.replayedDistanceM;
    this.replayedDistanceM += options.distanceM;
    while (calculatePathLengthM(this.route) <= this.replayedDistanceM) {
      const start = this.route.at(-1) ?? BELFAST;
      this.route.push(
        ...createStreetRoute({ start, distanceM: ROUTE_SECTION_M }),
      );
    }
    await this.replayFixes(createTrack(this.route, { ...options, offsetM }));
  }

  async replayTrack(csvPath: string): Promise<void> {
    await this.replayFixes(parseTrackCsv(readFileSync(csvPath, 'utf8')));
  }

  /** Waits for a location watcher, then emits `fixes` from the clock's time on, and moves the clock with them. */
  async replayFixes(fixes: LocationFix[]): Promise<void> {
    await this.page.waitForFunction(() =>
      window.preview.phone.location.isWatching(),
    );
    await this.page.evaluate(track => {
      const { clock, location } = window.preview.phone;
      const offsetMs = clock.getTimeMs() - track[0].timeMs;
      for (const fix of track) {
        const timeMs = fix.timeMs + offsetMs;
        clock.advanceToTime(timeMs);
        location.emitFix({ ...fix, timeMs });
      }
    }, fixes);
  }

  isWatchingLocation(): Promise<boolean> {
    return this.page.evaluate(() => window.preview.phone.location.isWatching());
  }

  /** Fires no timer. */
  async advanceMinutes(minutes: number): Promise<void> {
    await this.page.evaluate(durationMs => {
      const { clock } = window.preview.phone;
      clock.advanceToTime(clock.getTimeMs() + durationMs);
    }, minutes * 60_000);
  }

  /** Acts as a visit to the system settings: the app leaves the foreground and returns. */
  async setPermissions(permissions: Partial<PermissionState>): Promise<void> {
    await this.page.evaluate(
      changes => window.preview.phone.changePermissions(changes),
      permissions,
    );
  }

  async setForeground(isForeground: boolean): Promise<void> {
    await this.page.evaluate(
      value => window.preview.phone.isForeground.setState(value),
      isForeground,
    );
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.updateSettings({ isOnline });
  }

  async setFontScale(fontScale: number): Promise<void> {
    await this.updateSettings({ fontScale });
  }

  getPermissions(): Promise<PermissionState> {
    return this.page.evaluate(() =>
      window.preview.phone.permissions.getState(),
    );
  }

  getNotifications(): Promise<NotificationState> {
    return this.page.evaluate(() =>
      window.preview.phone.notifications.getState(),
    );
  }

  async pressNotification(target: NotificationTarget): Promise<void> {
    await this.page.evaluate(
      value => window.preview.phone.notifications.emitPress(value),
      target,
    );
  }

  async pressNotificationAction(action: WalkAction): Promise<void> {
    await this.page.evaluate(
      value => window.preview.phone.notifications.emitWalkAction(value),
      action,
    );
  }

  private async updateSettings(
    settings: Partial<PhoneSettings>,
  ): Promise<void> {
    await this.page.evaluate(
      changes => window.preview.phone.settings.updateState(changes),
      settings,
    );
  }
}
