import {
  createFakeClock,
  createMemoryStorage,
  createMemoryTokenStorage,
} from '../../dev/standIns';
import { createSyncedData, type SyncedData } from '../../src/createSyncedData';
import type { FinishedWalk } from '../../src/types/walk';
import { createStore } from '../../src/utils/store';
import { startFaultProxy, type FaultProxy } from './faultProxy';
import { buildFinishedWalk } from './walkBuilders';

const WRITE_METHOD_PATTERN = /^(set|remove|write|clear)/;

interface AppProcess {
  /** Negative once the process is killed. */
  remainingWriteCount: number;
}

/** Returns a view of `storage` whose calls reject once `appProcess` is killed. */
function bindToProcess<Storage extends object>(
  storage: Storage,
  appProcess: AppProcess,
): Storage {
  return new Proxy(storage, {
    get:
      (target, methodName: string) =>
      async (...parameters: unknown[]) => {
        if (WRITE_METHOD_PATTERN.test(methodName)) {
          appProcess.remainingWriteCount -= 1;
        }
        if (appProcess.remainingWriteCount < 0) {
          throw new Error(`${methodName} was called by a killed process`);
        }
        return Reflect.get(target, methodName)(...parameters);
      },
  });
}

/** A phone without screens: the app's account and sync code behind a fault proxy. */
export class SyncClient {
  readonly clock = createFakeClock();
  readonly storage = createMemoryStorage();
  readonly tokenStorage = createMemoryTokenStorage();
  readonly proxy: FaultProxy;
  isOnline = createStore(true);
  isForeground = createStore(true);
  private appProcess: AppProcess = { remainingWriteCount: Infinity };
  private services: SyncedData;

  static async start(serverUrl: string, timeMs: number) {
    const client = new SyncClient(await startFaultProxy(serverUrl));
    client.clock.setTimeMs(timeMs);
    await client.session.restoreSession();
    return client;
  }

  private constructor(proxy: FaultProxy) {
    this.proxy = proxy;
    this.services = this.createServices();
  }

  get api() {
    return this.services.api;
  }

  get session() {
    return this.services.session;
  }

  get walkHistory() {
    return this.services.walkHistory;
  }

  get syncQueue() {
    return this.services.syncQueue;
  }

  get manualCompletions() {
    const { activeOwner, manualCompletions } = this.services;
    return manualCompletions.getCollection(activeOwner.getState());
  }

  get unsentChanges() {
    return this.services.unsentChanges;
  }

  get walks() {
    return this.walkHistory.getState().walks;
  }

  get prayerList() {
    return this.services.prayerList;
  }

  get prayers() {
    return this.prayerList.getState().prayers;
  }

  get isKilled() {
    return this.appProcess.remainingWriteCount < 0;
  }

  async saveWalk({
    isShared = false,
    ...overrides
  }: Partial<FinishedWalk> & { isShared?: boolean } = {}) {
    const walk = buildFinishedWalk(overrides);
    await this.walkHistory.addWalk(walk, { isShared });
    return walk;
  }

  /** Waits for the runs that the app has started by itself, and starts none. */
  async waitForSync() {
    do {
      await new Promise(resolve => setImmediate(resolve));
    } while (this.syncQueue.getState().isSyncing);
  }

  flushSyncQueue() {
    return this.syncQueue.flushSyncQueue();
  }

  async goOffline() {
    this.isOnline.setState(false);
    await this.waitForSync();
  }

  async goOnline() {
    this.isOnline.setState(true);
    await this.waitForSync();
  }

  /** Lets `writeCount` storage writes succeed, and kills the process at the next. */
  killAfterWrites(writeCount: number) {
    this.appProcess.remainingWriteCount = writeCount;
  }

  async restartApp() {
    const wasOnline = this.isOnline.getState();
    await this.killApp();
    this.appProcess = { remainingWriteCount: Infinity };
    this.isOnline = createStore(wasOnline);
    this.isForeground = createStore(true);
    this.services = this.createServices();
    await this.session.restoreSession();
  }

  async close() {
    await this.killApp();
    await this.proxy.close();
  }

  private async killApp() {
    this.appProcess.remainingWriteCount = -1;
    await this.goOffline();
  }

  private createServices() {
    return createSyncedData({
      services: {
        apiBaseUrl: this.proxy.url,
        clock: this.clock,
        isOnline: this.isOnline,
        isForeground: this.isForeground,
        storage: bindToProcess(this.storage, this.appProcess),
        tokenStorage: bindToProcess(this.tokenStorage, this.appProcess),
      },
      hasUnsavedWalk: () => false,
      setUnsavedWalkOwner: async () => {},
      onAccountDeleted: async () => {},
    });
  }
}
