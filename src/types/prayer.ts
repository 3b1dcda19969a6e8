export interface PrayerAnswer {
  /** `yyyy-MM-dd`. */
  answeredOn: string;
  text: string | null;
}

/** An entry of My prayers. */
export interface Prayer {
  id: string;
  text: string;
  /** The list ascends by it. Two phones can choose the same value. */
  sortKey: number;
  answer: PrayerAnswer | null;
  createdAtMs: number;
}
