import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canShareWalks } from '../../account/canShareWalks';
import { useSession } from '../../account/useSession';
import { useRuntime } from '../../context/RuntimeContext';
import { useStoreSelector } from '../../hooks/useStore';
import { Banner } from '../common/Banner';

/** Tells a Private walker whose walks count for a group that they still do. */
export function GroupPrivacyNote(): ReactElement | null {
  const { t } = useTranslation();
  const { profile } = useSession();
  const hasCountedWalks = useStoreSelector(
    useRuntime().walkHistory,
    ({ walks }) => walks.some(walk => walk.groupIds.length > 0),
  );

  return hasCountedWalks && !canShareWalks(profile) ? (
    <Banner
      icon="road-variant"
      tone="primary"
      message={t('groups.privateNote')}
    />
  ) : null;
}
