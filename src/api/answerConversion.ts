import type { PrayerAnswer } from '../types/prayer';
import type * as Api from './generated';

export function serializeAnswer(answer: PrayerAnswer): Api.PrayerAnswer {
  return { answered_on: answer.answeredOn, text: answer.text };
}

export function deserializeAnswer(answer: Api.PrayerAnswer): PrayerAnswer {
  return { answeredOn: answer.answered_on, text: answer.text };
}
