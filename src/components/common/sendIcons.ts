import type { Services } from '../../services';
import type { IconName } from './Icon';

/** Each platform's own symbol for its share sheet. */
export const SEND_ICONS: Record<Services['platform'], IconName> = {
  android: 'share-variant-outline',
  ios: 'export-variant',
};
