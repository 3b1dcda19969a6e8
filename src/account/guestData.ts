import { i18n } from '../locales/i18n';
import type { ItemCount } from './localAccounts';
import type { Session } from './types';

/** What the guest has on this phone, which an account can take over. */
export interface GuestData {
  /** Omits the kinds without items. An unsaved walk counts as a walk. */
  itemCounts: ItemCount[];
  totalCount: number;
  hasUnsavedWalk: boolean;
}

interface GuestDataSources {
  session: Session;
  recorder: { getState(): { status: string; belongsToGuest?: boolean } };
}

export async function readGuestData({
  session,
  recorder,
}: GuestDataSources): Promise<GuestData> {
  const savedCounts = await session.countGuestItems();
  const hasUnsavedWalk = recorder.getState().belongsToGuest ?? false;
  const itemCounts = savedCounts
    .map(({ kind, count }) => ({
      kind,
      count: kind === 'walk' && hasUnsavedWalk ? count + 1 : count,
    }))
    .filter(({ count }) => count > 0);
  const totalCount = itemCounts.reduce((sum, { count }) => sum + count, 0);
  return { itemCounts, totalCount, hasUnsavedWalk };
}

/** Returns the words that follow "your", such as "walk" or "2 walks". */
export function formatGuestItems({ itemCounts }: GuestData): string {
  return itemCounts
    .map(({ kind, count }) =>
      i18n.t(`account.guestData.items.${kind}`, { count }),
    )
    .join(i18n.t('account.guestData.itemSeparator'));
}
