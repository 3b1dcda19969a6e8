import { useEffect, useMemo, useRef, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useAction } from '../hooks/useAction';
import type { PickedFile } from '../services/files';
import type { FinishedWalk } from '../types/walk';
import { setStateIfChanged } from '../utils/setStateIfChanged';
import { createStore, type ReadableStore } from '../utils/store';
import { CancellationError } from '../utils/TimeSlicer';
import { useWalkHistory } from '../walks/useWalkHistory';
import {
  listImportRows,
  type ImportRow,
  type ImportStatus,
  type ReadFile,
} from './importReview';
import { readGpxWalks } from './readGpxWalks';

export interface ImportProgress {
  step: 'reading' | 'saving';
  /** The current file or walk, counted from 1. */
  number: number;
  count: number;
  /** Of the whole step. */
  percent: number;
}

export interface GpxImport {
  rows: ImportRow[];
  /** Null between steps. It is a store so that the list does not render with each change. */
  progress: ReadableStore<ImportProgress | null>;
  selectedCount: number;
  importedCount: number;
  errorMessage: string | undefined;
  chooseFiles(): void;
  selectWalk(localId: string, isSelected: boolean): void;
  importWalks(): void;
  /** Keeps the files that were read and the walks that were saved. */
  stopImport(): void;
}

function listWalks(rows: ImportRow[], status: ImportStatus): FinishedWalk[] {
  return rows.flatMap(row =>
    row.type === 'walk' && row.status === status ? row.walk : [],
  );
}

/** Leaving the screen stops the current step. */
export function useGpxImport(): GpxImport {
  const { services, walkHistory } = useRuntime();
  const storedWalks = useWalkHistory().walks;
  const [files, setFiles] = useState<readonly ReadFile[]>([]);
  const [choices, setChoices] = useState(new Map<string, boolean>());
  const [errorMessage, setErrorMessage] = useState<string>();
  const [progress] = useState(() => createStore<ImportProgress | null>(null));
  const abortControllerRef = useRef<AbortController>(null);
  const rows = useMemo(
    () => listImportRows(files, storedWalks, choices),
    [files, storedWalks, choices],
  );
  const selectedWalks = listWalks(rows, 'selected');

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  /** `processItem` may report the fraction of its item that is done. */
  async function runStep<Item>(
    step: ImportProgress['step'],
    items: readonly Item[],
    processItem: (
      item: Item,
      options: { signal: AbortSignal; onProgress(fraction: number): void },
    ) => Promise<void>,
  ): Promise<void> {
    const { signal } = (abortControllerRef.current = new AbortController());
    const count = items.length;
    setErrorMessage(undefined);
    try {
      for (let index = 0; index < count && !signal.aborted; index++) {
        const onProgress = (fraction: number): void => {
          const percent = Math.floor((100 * (index + fraction)) / count);
          setStateIfChanged(progress, {
            step,
            number: index + 1,
            count,
            percent,
          });
        };
        onProgress(0);
        await processItem(items[index], { signal, onProgress });
      }
    } catch (error) {
      if (!(error instanceof CancellationError)) {
        throw error;
      }
    } finally {
      progress.setState(null);
    }
  }

  async function readFiles(pickedFiles: PickedFile[]): Promise<void> {
    if (pickedFiles.length > 0) {
      setFiles([]);
    }
    await runStep('reading', pickedFiles, async (file, options) => {
      const result = await readGpxWalks(file, {
        clock: services.clock,
        ...options,
      });
      setFiles(previous => [...previous, { name: file.name, ...result }]);
    });
  }

  const chooseAction = useAction(
    async () => readFiles(await services.files.pickFiles()),
    setErrorMessage,
  );
  const importAction = useAction(
    () =>
      runStep('saving', selectedWalks, walk =>
        walkHistory.addWalk(walk, { isShared: false }),
      ),
    setErrorMessage,
  );

  return {
    rows,
    progress,
    selectedCount: selectedWalks.length,
    importedCount: listWalks(rows, 'imported').length,
    errorMessage,
    chooseFiles: chooseAction.runAction,
    selectWalk: (localId, isSelected) =>
      setChoices(previous => new Map(previous).set(localId, isSelected)),
    importWalks: importAction.runAction,
    stopImport: () => abortControllerRef.current?.abort(),
  };
}
