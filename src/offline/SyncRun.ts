import type { ApiClient } from '../api/createApiClient';
import { logError } from '../utils/logError';
import type { PendingChange, SyncTarget } from './collection';
import { isBlockingError } from './syncErrors';

/** The synced data of one account. `profile` holds its privacy settings. */
export interface SyncTargets {
  profile: SyncTarget;
  collections: readonly SyncTarget[];
}

export function isWithdrawal(change: PendingChange): boolean {
  return change.privacyEffect === 'withdraws';
}

function isPrivate(change: PendingChange): boolean {
  return change.privacyEffect !== 'publishes';
}

export function listPendingChanges({
  profile,
  collections,
}: SyncTargets): PendingChange[] {
  return [profile, ...collections].flatMap(target =>
    target.listPendingChanges(),
  );
}

/** Orders the changes so that no route is ever more public than the user intends. */
function listSendableChanges({
  profile,
  collections,
}: SyncTargets): PendingChange[] {
  const profileChanges = profile.listPendingChanges();
  const itemChanges = collections.flatMap(collection =>
    collection.listPendingChanges(),
  );
  const changes = [
    ...(itemChanges.some(isWithdrawal)
      ? profileChanges.filter(isPrivate)
      : profileChanges),
    ...(profileChanges.length > 0
      ? itemChanges.filter(isPrivate)
      : itemChanges),
  ].filter(change => !change.isRefused);
  return [
    ...changes.filter(isWithdrawal),
    ...changes.filter(change => !isWithdrawal(change)),
  ];
}

/** One attempt to sync an account. An item or collection that fails does not stop the others. */
export class SyncRun {
  private readonly api: ApiClient;
  private readonly targets: SyncTargets;
  private readonly failedChangeIds = new Set<string>();
  private failureCount = 0;

  constructor(api: ApiClient, targets: SyncTargets) {
    this.api = api;
    this.targets = targets;
  }

  /** Lists the changes again after each request, because the user may have made more. */
  async sendChanges(
    isSelected: (change: PendingChange) => boolean = () => true,
  ): Promise<void> {
    const findNextChange = (): PendingChange | undefined =>
      listSendableChanges(this.targets).find(
        change => isSelected(change) && !this.failedChangeIds.has(change.id),
      );
    for (let change = findNextChange(); change; change = findNextChange()) {
      try {
        await change.sendChange(this.api);
      } catch (error) {
        this.handleFailure('Failed to send a change', error);
        this.failedChangeIds.add(change.id);
      }
    }
  }

  /** The profile is last, because its totals depend on the items. */
  async downloadChanges(): Promise<void> {
    for (const target of [...this.targets.collections, this.targets.profile]) {
      try {
        while (await target.downloadChanges(this.api)) {
          await this.sendChanges();
        }
      } catch (error) {
        this.handleFailure('Failed to download changes', error);
      }
    }
  }

  assertComplete(): void {
    if (this.failureCount > 0) {
      throw new Error(`${this.failureCount} steps of the sync run failed`);
    }
  }

  private handleFailure(description: string, error: unknown): void {
    if (isBlockingError(error)) {
      throw error;
    }
    logError(description, error);
    this.failureCount += 1;
  }
}
