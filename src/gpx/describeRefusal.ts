import { i18n } from '../locales/i18n';
import { MAX_FILE_MEGABYTES, MAX_WALKS_PER_FILE } from './gpxFormat';
import type { GpxRefusal } from './readGpxWalks';

export function describeRefusal({ reason, trackNumber }: GpxRefusal): string {
  const message = i18n.t(`history.import.refusals.${reason}`, {
    maxMegabytes: MAX_FILE_MEGABYTES,
    maxWalkCount: MAX_WALKS_PER_FILE,
  });
  return trackNumber === undefined
    ? message
    : i18n.t('history.import.trackRefusal', { trackNumber, message });
}
