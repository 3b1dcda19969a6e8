import { roundCoordinate } from '../domain/polyline';
import { MAX_WALK_DURATION_MS } from '../domain/walkLimits';
import type { Clock } from '../services/clock';
import type { LocationFix } from '../services/location';
import type { Coordinate } from '../types/geo';
import type { TrackSegment } from '../types/walk';
import {
  DRAFT_FORMAT_VERSION,
  type DraftHeader,
  type TrackChunk,
  type WalkDraft,
} from './draftFormat';
import type { DraftChanges } from './draftStorage';
import { GpsFilter } from './filter/GpsFilter';
import { FIX_TIMEOUT_MS } from './LocationWatch';
import { replaceAdjustedEnd } from './replaceAdjustedEnd';
import { measureLegsM, type TrackLeg } from './trackPoints';
import type { FinishReason, RecordingState } from './types';
import { WalkClock } from './WalkClock';
import { WalkTrack } from './WalkTrack';

/** Twelve hours fill 360 chunks, which one storage transaction can read or remove. */
const CHUNK_DURATION_MS = 2 * 60_000;
const MIN_LOCATION_GAP_MS = 3 * 60_000;

type WalkProgress = Omit<
  RecordingState,
  'isWatchingLocation' | 'locationError' | 'hasStorageError'
>;

/** The in-memory state of one walk. It performs no I/O. */
export class WalkRecording {
  readonly localId: string;
  private header: DraftHeader;
  private collectedHeader: DraftHeader | null = null;
  private readonly clock: WalkClock;
  private readonly track: WalkTrack;
  private status: RecordingState['status'];
  /** Each segment has its own. So has each pause. */
  private filter = new GpsFilter();
  private position: Coordinate | null = null;
  private positionTimeMs = -Infinity;
  private lastFixAtMs: number;
  /** True from a location error until the next fix. */
  private isLocationOff = false;
  private chunkIndex: number;
  private chunkStartedAtMs: number;
  private pausedDistanceM = 0;

  /** A new walk is active. A restored walk is paused at its last stored instant. */
  constructor(
    phoneClock: Clock,
    { localId, header, chunks }: WalkDraft,
    origin: 'new' | 'restored',
  ) {
    const lastChunk = chunks.at(-1);
    this.localId = localId;
    this.header = header;
    this.track = new WalkTrack(
      header.startedAtMs,
      chunks.map(chunk => chunk.segments),
    );
    const endMs = this.track.getEndMs();
    this.clock = new WalkClock(
      phoneClock,
      endMs,
      lastChunk?.clockOffsetMs ?? 0,
    );
    this.status = origin === 'new' ? 'active' : 'paused';
    this.lastFixAtMs = endMs;
    this.chunkIndex = lastChunk ? lastChunk.index + 1 : 0;
    this.chunkStartedAtMs = endMs;
  }

  getHeader(): DraftHeader {
    return this.header;
  }

  updateHeader(changes: Partial<DraftHeader>): void {
    this.header = { ...this.header, ...changes };
  }

  getTimeMs(): number {
    return this.clock.getTimeMs();
  }

  isActive(): boolean {
    return this.status === 'active';
  }

  isInProgress(): boolean {
    return this.header.finishReason === null;
  }

  hasReachedTimeLimit(): boolean {
    return this.clock.getMinTimeMs() >= this.getDeadlineMs();
  }

  getMovingSeconds(): number {
    return Math.floor(this.track.calculateMovingMs(this.getEndMs()) / 1000);
  }

  /** Returns null when no valid fix is recent enough to show where the walker is. */
  getCurrentPosition(): Coordinate | null {
    const ageMs = this.clock.getMinTimeMs() - this.positionTimeMs;
    return ageMs < FIX_TIMEOUT_MS ? this.position : null;
  }

  /** While the walk is paused, `fix` adds nothing to the track. */
  addFix(fix: LocationFix): void {
    if (this.isActive()) {
      this.recordFix(fix);
    } else {
      this.pausedDistanceM += measureLegsM(
        this.filterFix(fix, this.getTimeMs() - this.track.getEndMs()),
      );
    }
    this.isLocationOff = false;
  }

  reportLocationOff(): void {
    this.isLocationOff = true;
  }

  pauseWalk(): void {
    if (!this.isActive()) {
      return;
    }
    this.clock.clearGpsTime();
    this.detectLocationGap();
    this.filter.getPendingLegs().forEach(leg => this.track.addLeg(leg));
    this.track.setEndMs(this.getEndMs());
    this.setStatus('paused');
  }

  canResume(): boolean {
    return !this.hasReachedTimeLimit() && this.track.canStartSegment();
  }

  /** Finishes the walk instead at the time limit or the segment limit. */
  resumeWalk(): void {
    if (!this.canResume()) {
      this.finishWalk();
      return;
    }
    this.lastFixAtMs = this.clock.getTimeMs();
    this.track.startSegment(this.lastFixAtMs);
    this.setStatus('active');
  }

  finishWalk(
    finishReason: FinishReason = this.hasReachedTimeLimit()
      ? 'timeLimit'
      : 'user',
  ): void {
    this.pauseWalk();
    this.updateHeader({ finishReason });
  }

  /** Undoes `finishWalk`, unless a limit is reached. The time since then is a pause. */
  continueWalk(): void {
    if (this.canResume()) {
      const adjustment = replaceAdjustedEnd(this.header.adjustment, null);
      this.updateHeader({ finishReason: null, adjustment });
      this.resumeWalk();
    }
  }

  /** Returns the records that must be stored since the previous call. */
  collectChanges(): DraftChanges {
    const endMs = this.getEndMs();
    this.track.setEndMs(endMs);

    const chunks: TrackChunk[] = [];
    if (Math.abs(endMs - this.chunkStartedAtMs) >= CHUNK_DURATION_MS) {
      chunks.push(this.createChunk([]));
      this.track.closeChunk();
      this.chunkIndex++;
      this.chunkStartedAtMs = endMs;
    }
    chunks.push(this.createChunk(this.getPendingLegs()));

    const header = this.header === this.collectedHeader ? null : this.header;
    this.collectedHeader = this.header;
    return { localId: this.localId, header, chunks };
  }

  getProgress(): WalkProgress {
    const provisionalLegs = this.filter.getProvisionalLegs();
    const { distanceM, lines } = this.track.getProgress(
      this.isActive() ? provisionalLegs : [],
    );
    return {
      status: this.status,
      startedAtMs: this.header.startedAtMs,
      pausedAtMs: this.isActive()
        ? null
        : this.track.getEndMs() + this.clock.getOffsetMs(),
      focus: this.header.focus,
      markers: this.header.markers,
      belongsToGuest: this.header.belongsToGuest,
      distanceM: Math.floor(distanceM),
      pausedDistanceM: this.isActive()
        ? 0
        : this.pausedDistanceM + measureLegsM(provisionalLegs),
      trackLines: lines,
      position: this.position,
      wasRestored: !this.isActive() && this.header.hasOpenSegment,
    };
  }

  /** Returns the track that the walk would have if it were finished now. */
  getTrack(): TrackSegment[] {
    this.track.setEndMs(this.getEndMs());
    return this.track.encodeTrack(this.getPendingLegs());
  }

  private getPendingLegs(): readonly TrackLeg[] {
    return this.isActive() ? this.filter.getPendingLegs() : [];
  }

  private setStatus(status: RecordingState['status']): void {
    this.status = status;
    this.filter = new GpsFilter();
    this.pausedDistanceM = 0;
    this.updateHeader({ hasOpenSegment: this.isActive() });
  }

  private filterFix(
    fix: LocationFix,
    timeOffsetMs: number,
  ): readonly TrackLeg[] {
    const timedFix = { ...fix, timeOffsetMs: Math.max(0, timeOffsetMs) };
    const legs = this.filter.addFix(timedFix);
    if (this.filter.getLatestValidFix() === timedFix) {
      this.position = roundCoordinate(fix);
      this.positionTimeMs = this.clock.getMinTimeMs();
    }
    return legs;
  }

  private recordFix(fix: LocationFix): void {
    const fixTimeMs = this.clock.observeGpsTime(fix.timeMs);
    if (this.hasReachedTimeLimit()) {
      return;
    }
    this.detectLocationGap();
    const timeOffsetMs = fixTimeMs - this.track.getLastSegmentStartMs();
    this.filterFix(fix, timeOffsetMs).forEach(leg => this.track.addLeg(leg));
    if (this.filter.hasOmittedDistance() && !this.header.hasOmittedDistance) {
      this.updateHeader({ hasOmittedDistance: true });
    }
  }

  private createChunk(pendingLegs: readonly TrackLeg[]): TrackChunk {
    return {
      formatVersion: DRAFT_FORMAT_VERSION,
      index: this.chunkIndex,
      clockOffsetMs: this.clock.getOffsetMs(),
      segments: this.track.encodeOpenChunk(pendingLegs),
    };
  }

  private getDeadlineMs(): number {
    return this.header.startedAtMs + MAX_WALK_DURATION_MS;
  }

  private getEndMs(): number {
    if (!this.isActive()) {
      return this.track.getEndMs();
    }
    const endMs = Math.max(this.clock.getTimeMs(), this.track.getMinEndMs());
    return Math.min(endMs, this.getDeadlineMs());
  }

  private detectLocationGap(): void {
    const timeMs = this.clock.getMinTimeMs();
    if (timeMs - this.lastFixAtMs >= MIN_LOCATION_GAP_MS) {
      this.updateHeader(
        this.isLocationOff
          ? { wasLocationOff: true }
          : { hadLocationGap: true },
      );
    }
    this.lastFixAtMs = timeMs;
  }
}
