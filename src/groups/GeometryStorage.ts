import { z } from 'zod/v3';
import type { AccountServices } from '../account/createAccountServices';
import {
  getGroupGeometry,
  type Group,
  type GroupGeometry,
} from '../api/generated';
import { findKeysByPrefix } from '../offline/prefixedKeys';
import type { KeyValueStorage } from '../services/storage';
import { isJsonEqual } from '../utils/isJsonEqual';
import { logError } from '../utils/logError';
import { parseJsonOrNull } from '../utils/parseJsonOrNull';
import { geometrySchema } from './queries';

/** Allows for the largest group over a slow mobile connection. */
const DOWNLOAD_TIMEOUT_MS = 120_000;

const storedGeometrySchema = geometrySchema.extend({
  formatVersion: z.literal(1),
});

/** The streets of the current account's groups. They are too large for the query cache's one stored value. */
export class GeometryStorage {
  private readonly storage: KeyValueStorage;
  private readonly account: Pick<AccountServices, 'api' | 'activeOwner'>;
  private readonly downloadsByKey = new Map<string, Promise<GroupGeometry>>();
  private syncedKeys: string[] | null = null;

  constructor(storage: KeyValueStorage, account: GeometryStorage['account']) {
    this.storage = storage;
    this.account = account;
  }

  /** Returns the stored geometry of `group`, or else the server's, which may be of a later version. */
  async loadGeometry(group: Group): Promise<GroupGeometry> {
    const key = this.getKey(group);
    const json = await this.storage.getItem(key);
    const storedGeometry = parseJsonOrNull(storedGeometrySchema, json);
    if (storedGeometry) {
      return storedGeometry;
    }
    const download =
      this.downloadsByKey.get(key) ??
      this.downloadGeometry(group).finally(() =>
        this.downloadsByKey.delete(key),
      );
    this.downloadsByKey.set(key, download);
    return download;
  }

  /** Downloads what `groups` lack, and removes every other geometry. */
  async syncGeometries(groups: readonly Group[]): Promise<void> {
    const keys = groups.map(group => this.getKey(group));
    if (isJsonEqual(keys, this.syncedKeys)) {
      return;
    }
    const storedKeys = await findKeysByPrefix(
      this.storage,
      this.getKeyPrefix(),
    );
    for (const group of groups) {
      if (!storedKeys.includes(this.getKey(group))) {
        await this.loadGeometry(group);
      }
    }
    const staleKeys = storedKeys.filter(key => !keys.includes(key));
    if (staleKeys.length > 0) {
      await this.storage.removeMany(staleKeys);
    }
    this.syncedKeys = keys;
  }

  private async downloadGeometry(group: Group): Promise<GroupGeometry> {
    const owner = this.account.activeOwner.getState();
    const { data } = await getGroupGeometry({
      client: this.account.api,
      path: { id: group.id },
      responseValidator: geometrySchema.parseAsync,
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    // The account may have been deleted during the request.
    if (owner === this.account.activeOwner.getState()) {
      await this.storage
        .setItem(
          this.getKey({ ...group, geometry_version: data.version }),
          JSON.stringify({ formatVersion: 1, ...data }),
        )
        .catch(error => logError('Failed to store a geometry', error));
    }
    return data;
  }

  private getKeyPrefix(): string {
    return `${this.account.activeOwner.getState().keyPrefix}groupGeometry/`;
  }

  private getKey({ id, geometry_version }: Group): string {
    return `${this.getKeyPrefix()}${id}/${geometry_version}`;
  }
}
