import { i18n } from '../locales/i18n';
import type { PrayerMode } from '../preferences/preferences';
import type { Prayer } from '../types/prayer';
import { getCyclicItem } from './getCyclicItem';
import type { GuideProgress } from './GuideProgress';
import type { PrayerList } from './list/createPrayerList';
import { comparePrayers } from './list/prayerOrder';
import {
  STEP_FACTORIES,
  type GuidedWalk,
  type PrayerStep,
} from './prayerSteps';

export interface CurrentStep extends PrayerStep {
  /** Differs for each turn, also when a sequence repeats. */
  id: string;
}

/** The order of each mode's steps. Each mode keeps its own position in `progress`. */
export class PrayerSequence {
  constructor(
    private readonly progress: GuideProgress,
    private readonly prayerList: PrayerList,
  ) {}

  /** Returns null in Quiet, and while My list is being read. */
  createStep(mode: PrayerMode, walk: GuidedWalk): CurrentStep | null {
    if (mode === 'quiet') {
      return null;
    }
    const index = this.progress.getState().stepIndices[mode] ?? 0;
    const id = `${mode}/${index}`;
    if (mode !== 'myList') {
      return { id, ...STEP_FACTORIES[mode](index, walk) };
    }
    const { prayers, isLoading } = this.prayerList.getState();
    if (isLoading) {
      void this.prayerList.loadPrayers();
      return null;
    }
    if (prayers.length === 0) {
      return { id, ...STEP_FACTORIES.prompts(index, walk) };
    }
    const listIndex = this.findListIndex(prayers);
    const { id: prayerId, text } = prayers[listIndex];
    return {
      id: `${id}/${prayerId}`,
      text,
      caption: i18n.t('prayer.guide.listPosition', {
        position: listIndex + 1,
        total: prayers.length,
      }),
      speechText: i18n.t('prayer.speech.listPrayer', { text }),
      isPrivate: true,
    };
  }

  moveStep(mode: PrayerMode, offset: number): void {
    const { stepIndices } = this.progress.getState();
    const { prayers } = this.prayerList.getState();
    let { listPosition } = this.progress.getState();
    if (mode === 'myList' && prayers.length > 0) {
      const listIndex = this.findListIndex(prayers) + offset;
      const { id, sortKey } = getCyclicItem(prayers, listIndex);
      listPosition = { id, sortKey };
    }
    this.progress.updateState({
      stepIndices: {
        ...stepIndices,
        [mode]: (stepIndices[mode] ?? 0) + offset,
      },
      listPosition,
      presentation: null,
    });
  }

  /** Once the prayer at the position is answered or removed, the list continues after it. */
  private findListIndex(prayers: readonly Prayer[]): number {
    const { listPosition } = this.progress.getState();
    const currentPrayer =
      listPosition &&
      (prayers.find(prayer => prayer.id === listPosition.id) ??
        prayers.find(prayer => comparePrayers(prayer, listPosition) > 0));
    return currentPrayer ? prayers.indexOf(currentPrayer) : 0;
  }
}
