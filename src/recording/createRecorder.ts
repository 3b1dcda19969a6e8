import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import { MAX_FOCUS_LENGTH, MAX_NOTE_LENGTH } from '../config/limits';
import type { Services } from '../services';
import type { LocationFix } from '../services/location';
import type { FinishedWalk, SaveOptions } from '../types/walk';
import { sanitizeText } from '../utils/sanitizeText';
import { createStore } from '../utils/store';
import { subscribeToForegrounding } from '../utils/subscribeToForegrounding';
import { createDraftHeader, type DraftHeader } from './draftFormat';
import { createDraftStorage } from './draftStorage';
import { createFinishedState } from './finishedState';
import { LocationWatch } from './LocationWatch';
import { createMarkerCommands } from './markerCommands';
import { replaceAdjustedEnd } from './replaceAdjustedEnd';
import type { Recorder, RecorderState } from './types';
import { WalkRecording } from './WalkRecording';

const CHECKPOINT_INTERVAL_MS = 5000;
/** Fixes trigger checkpoints. Without fixes, this timeout does. */
const CHECKPOINT_TIMEOUT_MS = 8000;
const IDLE_STATE: RecorderState = { status: 'idle' };

interface RecorderOptions {
  services: Pick<
    Services,
    'clock' | 'storage' | 'location' | 'permissions' | 'isForeground'
  >;
  /** Must be idempotent by `walk.localId`: a process kill can repeat it. */
  onSaveWalk(
    walk: FinishedWalk,
    options: SaveOptions & { belongsToGuest: boolean },
  ): Promise<void>;
}

export function createRecorder({
  services,
  onSaveWalk,
}: RecorderOptions): Recorder {
  const { clock, permissions, isForeground } = services;
  const store = createStore(IDLE_STATE);
  const draftStorage = createDraftStorage(services);
  const locationWatch = new LocationWatch(services, {
    onFix: handleFix,
    onError() {
      recording?.reportLocationOff();
      publishState();
    },
  });
  // Only the commands that replace `recording` wait. The others apply at once.
  const enqueueCommand = pLimit(1);
  let recording: WalkRecording | null = null;
  let isRemovingDraft = false;
  let hasStorageError = false;
  let checkpointTimeMs = 0;
  let checkpointTimer: ReturnType<typeof setTimeout> | undefined;

  function createState(): RecorderState {
    if (!recording) {
      return IDLE_STATE;
    }
    const { finishReason } = recording.getHeader();
    if (finishReason) {
      return createFinishedState(recording, finishReason, store.getState());
    }
    return {
      ...recording.getProgress(),
      isWatchingLocation: locationWatch.isWatching(),
      locationError: locationWatch.getError(),
      hasStorageError,
    };
  }

  function publishState(): void {
    store.setState(createState());
  }

  async function writeCheckpoint(walkRecording: WalkRecording): Promise<void> {
    let hasFailed = false;
    try {
      await draftStorage.writeChanges(walkRecording.collectChanges());
    } catch {
      hasFailed = true;
    }
    if (hasFailed !== hasStorageError) {
      hasStorageError = hasFailed;
      publishState();
    }
  }

  /** Applies the recording's status to the watcher and timer, then stores and publishes it. */
  async function commitChanges(): Promise<void> {
    clearTimeout(checkpointTimer);
    checkpointTimeMs = clock.getTimeMs();
    if (recording?.isActive()) {
      checkpointTimer = setTimeout(checkDeadlines, CHECKPOINT_TIMEOUT_MS);
    } else if (!recording?.isInProgress()) {
      locationWatch.stopWatching();
    }
    const pendingWrite =
      recording && !isRemovingDraft && writeCheckpoint(recording);
    publishState();
    await pendingWrite;
  }

  async function checkDeadlines(): Promise<void> {
    const isCheckpointDue =
      Math.abs(clock.getTimeMs() - checkpointTimeMs) >= CHECKPOINT_INTERVAL_MS;
    if (recording?.isInProgress() && recording.hasReachedTimeLimit()) {
      recording.finishWalk('timeLimit');
      await commitChanges();
    } else if (isCheckpointDue && (recording?.isActive() || hasStorageError)) {
      await commitChanges();
    }
  }

  function handleFix(fix: LocationFix): void {
    recording?.addFix(fix);
    publishState();
    void checkDeadlines();
  }

  async function refreshLocationWatch(): Promise<void> {
    if (!recording?.isInProgress()) {
      return;
    }
    const access = await permissions
      .checkLocationAccess()
      .catch(() => 'denied' as const);
    if (recording?.isInProgress()) {
      locationWatch.ensureWatching(access);
      publishState();
    }
  }

  async function updateHeader(changes: Partial<DraftHeader>): Promise<void> {
    recording?.updateHeader(changes);
    await commitChanges();
  }

  /** Suspends checkpoints, because one that followed the removal would store the draft again. */
  async function removeDraft(localId: string): Promise<void> {
    isRemovingDraft = true;
    try {
      await draftStorage.removeDraft(localId);
      recording = null;
    } finally {
      isRemovingDraft = false;
    }
  }

  subscribeToForegrounding(isForeground, () => {
    publishState();
    void checkDeadlines();
    void refreshLocationWatch();
  });

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    getMovingSeconds: () => recording?.getMovingSeconds() ?? 0,
    getGpsStatus: () => locationWatch.getGpsStatus(),
    getTrack: () => recording?.getTrack() ?? [],

    restoreWalk: () =>
      enqueueCommand(async () => {
        const draft = recording ? null : await draftStorage.readDraft();
        if (!draft) {
          return;
        }
        recording = new WalkRecording(clock, draft, 'restored');
        if (recording.isInProgress() && recording.hasReachedTimeLimit()) {
          recording.finishWalk('interrupted');
        }
        publishState();
        await refreshLocationWatch();
      }),

    startWalk: (focus = null) =>
      enqueueCommand(async () => {
        if (recording) {
          return;
        }
        const access = await permissions.checkLocationAccess();
        if (access !== 'granted') {
          throw new Error(`location access must be granted, got ${access}`);
        }
        const header = {
          ...createDraftHeader(clock.getTimeMs(), clock.getTimeZone()),
          focus: sanitizeText(focus, MAX_FOCUS_LENGTH),
        };
        const draft = { localId: createUuid(), header, chunks: [] };
        recording = new WalkRecording(clock, draft, 'new');
        hasStorageError = false;
        locationWatch.ensureWatching(access);
        await commitChanges();
      }),

    async pauseWalk() {
      if (recording?.isActive()) {
        recording.pauseWalk();
        await commitChanges();
      }
    },

    async resumeWalk() {
      // Without a watcher, a resume in the background would record time but no track.
      const canRecord = locationWatch.isWatching() || isForeground.getState();
      if (store.getState().status === 'paused' && canRecord) {
        recording?.resumeWalk();
        await Promise.all([commitChanges(), refreshLocationWatch()]);
      }
    },

    async finishWalk() {
      if (recording?.isInProgress()) {
        recording.finishWalk();
        await commitChanges();
      }
    },

    async continueWalk() {
      const state = store.getState();
      if (recording && state.status === 'finished' && state.canContinue) {
        recording.continueWalk();
        await Promise.all([commitChanges(), refreshLocationWatch()]);
      }
    },

    discardWalk: () =>
      enqueueCommand(async () => {
        if (recording) {
          await removeDraft(recording.localId);
          await commitChanges();
        }
      }),

    saveWalk: options =>
      enqueueCommand(async () => {
        const state = store.getState();
        if (state.status === 'finished') {
          const { belongsToGuest } = state;
          await updateHeader({ mayBeSaved: true });
          await onSaveWalk(state.walk, { ...options, belongsToGuest });
          // The walk is saved. A draft that remains only reopens Summary once.
          await removeDraft(state.walk.localId).catch(() => {
            recording = null;
          });
          await commitChanges();
        }
      }),

    setNote: note =>
      updateHeader({ note: sanitizeText(note, MAX_NOTE_LENGTH) }),

    setShareChoice: shareChoice => updateHeader({ shareChoice }),

    setGroupChoice: groupChoice => updateHeader({ groupChoice }),

    setAdjustment: adjustment => updateHeader({ adjustment }),

    setAdjustedEnd: endedAtMs =>
      updateHeader({
        adjustment: replaceAdjustedEnd(
          recording?.getHeader().adjustment ?? null,
          endedAtMs,
        ),
      }),

    setBelongsToGuest: belongsToGuest =>
      updateHeader({
        belongsToGuest,
        ...(belongsToGuest && { groupChoice: false }),
      }),

    ...createMarkerCommands({
      getRecording: () => recording,
      storeMarkers: markers => updateHeader({ markers }),
    }),
  };
}
