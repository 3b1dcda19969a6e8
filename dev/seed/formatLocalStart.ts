import type { WalkDetails } from '../../src/types/walk';

export function formatLocalStart(
  startedAtMs: number,
  timeZone: string,
): Pick<WalkDetails, 'localDate' | 'localTime'> {
  // The Swedish format is `yyyy-MM-dd HH:mm`.
  const [localDate, localTime] = new Date(startedAtMs)
    .toLocaleString('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    })
    .split(' ');
  return { localDate, localTime };
}
