import pLimit from 'p-limit';
import { z } from 'zod/v3';
import type { KeyValueStorage } from '../services/storage';
import { logError } from '../utils/logError';
import { parseJsonOrNull } from '../utils/parseJsonOrNull';

const STORAGE_KEY = 'prayerGuide';

const progressSchema = z.object({
  formatVersion: z.literal(1).default(1),
  /** Identifies the walk. */
  walkStartedAtMs: z.number(),
  /** By mode. */
  stepIndices: z.record(z.number()).default({}),
  /** The prayer of My list that was reached. It carries over to the next walk. */
  listPosition: z
    .object({ id: z.string(), sortKey: z.number() })
    .nullable()
    .default(null),
  /** When, in moving time, a step was spoken, or else first shown. */
  presentation: z
    .object({
      stepId: z.string(),
      movingSeconds: z.number(),
      wasSpoken: z.boolean().default(false),
    })
    .nullable()
    .default(null),
});

type Progress = z.infer<typeof progressSchema>;

/** How far a walk's prayers have got. Unlike a `PersistedStore`, it keeps a change that cannot be stored. */
export class GuideProgress {
  private progress = progressSchema.parse({ walkStartedAtMs: 0 });
  private readonly enqueueWrite = pLimit(1);

  constructor(private readonly storage: KeyValueStorage) {}

  getState(): Progress {
    return this.progress;
  }

  findPresentation(stepId: string): Progress['presentation'] {
    const { presentation } = this.progress;
    return presentation?.stepId === stepId ? presentation : null;
  }

  async loadState(): Promise<void> {
    const json = await this.storage.getItem(STORAGE_KEY);
    this.progress = parseJsonOrNull(progressSchema, json) ?? this.progress;
  }

  /** Starts from the beginning unless the progress is that of this walk. */
  selectWalk(walkStartedAtMs: number): void {
    if (walkStartedAtMs !== this.progress.walkStartedAtMs) {
      const { listPosition } = this.progress;
      this.progress = progressSchema.parse({ walkStartedAtMs, listPosition });
    }
  }

  updateState(changes: Partial<Progress>): void {
    this.progress = { ...this.progress, ...changes };
    this.enqueueWrite(() =>
      this.storage.setItem(STORAGE_KEY, JSON.stringify(this.progress)),
    ).catch(error => logError('Failed to store the prayer progress', error));
  }
}
