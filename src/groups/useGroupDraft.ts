import { useEffect, useState } from 'react';
import { z } from 'zod/v3';
import { useRuntime } from '../context/RuntimeContext';
import { decodePolyline } from '../domain/polyline';
import { useStore } from '../hooks/useStore';
import { logError } from '../utils/logError';
import { parseJsonOrNull } from '../utils/parseJsonOrNull';
import { areaSchema, createDefaultArea } from './area';

const draftSchema = z.object({
  formatVersion: z.literal(1),
  name: z.string(),
  area: areaSchema,
});

export type GroupDraft = z.infer<typeof draftSchema>;

export interface GroupDraftEditor {
  draft: GroupDraft;
  updateDraft(changes: Partial<GroupDraft>): void;
  removeDraft(): void;
}

function logStorageError(error: unknown): null {
  logError('Failed to access the group draft', error);
  return null;
}

/** Stores the name and area of a new group as they change. Returns null until the stored ones are read. */
export function useGroupDraft(): GroupDraftEditor | null {
  const { activeOwner, services, walkHistory } = useRuntime();
  const { storage } = services;
  const key = `${useStore(activeOwner).keyPrefix}groupDraft`;
  const [draft, setDraft] = useState<GroupDraft | null>(null);

  useEffect(() => {
    async function loadDraft(): Promise<void> {
      const json = await storage.getItem(key).catch(logStorageError);
      const latestWalk = walkHistory
        .getState()
        .walks.find(walk => walk.outline.length > 0);
      setDraft(
        parseJsonOrNull(draftSchema, json) ?? {
          formatVersion: 1,
          name: '',
          area: createDefaultArea(
            latestWalk?.outline.flatMap(decodePolyline) ?? [],
          ),
        },
      );
    }
    void loadDraft();
  }, [storage, key, walkHistory]);

  return (
    draft && {
      draft,
      updateDraft(changes) {
        const nextDraft = { ...draft, ...changes };
        setDraft(nextDraft);
        storage.setItem(key, JSON.stringify(nextDraft)).catch(logStorageError);
      },
      removeDraft() {
        storage.removeItem(key).catch(logStorageError);
      },
    }
  );
}
