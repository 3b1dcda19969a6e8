import type { ApiClient } from '../api/createApiClient';
import type { Unsubscribe } from '../utils/store';

/** The guest or one account. There is one object for each. */
export interface Owner {
  keyPrefix: string;
  isGuest: boolean;
}

export type Audience = 'community' | 'groups';

/** A change of one item that the server has not confirmed. */
export interface PendingChange {
  /** Unique across collections. */
  id: string;
  /** What the change does to data that other users can see. */
  privacyEffect: 'withdraws' | 'publishes' | 'none';
  /** Who may still see what the change withdraws, until it is sent. */
  withdrawsFrom?: Partial<Record<Audience, boolean>>;
  /** True after the server refused it permanently. It is not sent until the user retries. */
  isRefused: boolean;
  /** Resolves once the server's answer is stored. Safe to repeat. */
  sendChange(api: ApiClient): Promise<void>;
}

/** What the sync queue needs from any synced data. */
export interface SyncTarget {
  subscribe(listener: () => void): Unsubscribe;
  listPendingChanges(): PendingChange[];
  /** Stores one page of the server's changes, and returns whether more follow. */
  downloadChanges(api: ApiClient): Promise<boolean>;
}

/** One owner's items of one type. */
export interface Collection extends SyncTarget {
  /** Reads what the first screen needs. The other items follow in the background. */
  loadFirstItems(): Promise<void>;
  /** Resolves when all items are read and all earlier writes have ended. */
  loadAllItems(): Promise<void>;
  /** Queues every item and deletion again, for a server that was restored from a backup. */
  requeueItems(): Promise<void>;
}

/** Each needs a phrase under `account.guestData.items`. */
export type ItemKind = 'walk' | 'prayer';

export interface CollectionType {
  /** Returns the same collection for the same `owner`. */
  getCollection(owner: Owner): Collection;
}

/** A type whose items the guest can have too. */
export interface MovableCollectionType extends CollectionType {
  itemKind: ItemKind;
  countItems(owner: Owner): Promise<number>;
  /** The items arrive private and unsent. A kill may leave one with both owners, but loses none. */
  moveItems(source: Owner, target: Owner): Promise<void>;
}
