import pLimit from 'p-limit';
import type { Profile } from '../api/generated';
import type {
  Collection,
  CollectionType,
  ItemKind,
  MovableCollectionType,
  Owner,
} from '../offline/collection';
import { removeKeysByPrefix } from '../offline/prefixedKeys';
import { getAccountKeyPrefix, GUEST_KEY_PREFIX } from '../offline/storageKeys';
import type { KeyValueStorage } from '../services/storage';
import { createStore, type ReadableStore } from '../utils/store';
import {
  loadProfileRepository,
  type ProfileRepository,
} from './profileRepository';

/** What the phone stores for one account. */
export interface LocalAccount {
  id: string;
  owner: Owner;
  profile: ProfileRepository;
  collections: Collection[];
}

export interface ItemCount {
  kind: ItemKind;
  count: number;
}

/** The state lists the open accounts. Each is opened once, so that its data has one writer. */
export interface LocalAccounts extends ReadableStore<readonly LocalAccount[]> {
  guest: Owner;
  loadGuestData(): Promise<void>;
  /** Returns null when the account has no readable profile and there is no `serverProfile`. */
  openAccount(
    accountId: string,
    serverProfile?: Profile,
  ): Promise<LocalAccount | null>;
  removeAccount(accountId: string): Promise<void>;
  countItems(owner: Owner): Promise<ItemCount[]>;
  moveItems(source: Owner, target: Owner): Promise<void>;
}

export async function loadAllItems({
  collections,
}: LocalAccount): Promise<void> {
  await Promise.all(collections.map(collection => collection.loadAllItems()));
}

export function createLocalAccounts(
  storage: KeyValueStorage,
  collectionTypes: readonly CollectionType[],
): LocalAccounts {
  const { getState, setState, subscribe } = createStore<
    readonly LocalAccount[]
  >([]);
  const guest: Owner = { keyPrefix: GUEST_KEY_PREFIX, isGuest: true };
  const enqueueTask = pLimit(1);
  const movableTypes = collectionTypes.filter(
    (type): type is MovableCollectionType => 'moveItems' in type,
  );

  function findAccount(accountId: string): LocalAccount | undefined {
    return getState().find(({ id }) => id === accountId);
  }

  async function loadCollections(owner: Owner): Promise<Collection[]> {
    const collections = collectionTypes.map(type => type.getCollection(owner));
    await Promise.all(
      collections.map(collection => collection.loadFirstItems()),
    );
    return collections;
  }

  async function loadAccount(
    id: string,
    serverProfile?: Profile,
  ): Promise<LocalAccount | null> {
    const owner = { keyPrefix: getAccountKeyPrefix(id), isGuest: false };
    const profile = await loadProfileRepository(storage, owner, serverProfile);
    if (!profile) {
      return null;
    }
    const account = {
      id,
      owner,
      profile,
      collections: await loadCollections(owner),
    };
    setState([...getState(), account]);
    return account;
  }

  return {
    getState,
    subscribe,
    guest,
    async loadGuestData() {
      await loadCollections(guest);
    },
    openAccount: (accountId, serverProfile) =>
      enqueueTask(
        () => findAccount(accountId) ?? loadAccount(accountId, serverProfile),
      ),
    removeAccount: accountId =>
      enqueueTask(async () => {
        const account = findAccount(accountId);
        if (account) {
          // A write that is still queued would store a key again.
          await loadAllItems(account);
          setState(getState().filter(other => other !== account));
        }
        await removeKeysByPrefix(storage, getAccountKeyPrefix(accountId));
      }),
    countItems: owner =>
      Promise.all(
        movableTypes.map(async type => ({
          kind: type.itemKind,
          count: await type.countItems(owner),
        })),
      ),
    async moveItems(source, target) {
      for (const type of movableTypes) {
        await type.moveItems(source, target);
      }
    },
  };
}
