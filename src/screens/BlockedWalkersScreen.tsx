import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BLOCKED_WALKERS_QUERY } from '../community/queries';
import { AppText } from '../components/common/AppText';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StatusMessage } from '../components/common/StatusMessage';
import { BlockedWalkerRow } from '../components/community/BlockedWalkerRow';
import { QueryContent } from '../components/community/QueryContent';
import { useCommunityQuery } from '../community/useCommunityQuery';
import type { TabStackScreenProps } from '../navigation/types';

export function BlockedWalkersScreen({
  navigation,
}: TabStackScreenProps<'BlockedWalkers'>): ReactElement {
  const { t } = useTranslation();
  const result = useCommunityQuery(BLOCKED_WALKERS_QUERY);
  const walkers = result.snapshot?.data.walkers ?? [];

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('community.blockedWalkers.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <QueryContent result={result}>
        {walkers.length === 0 ? (
          <StatusMessage
            icon="account-heart-outline"
            title={t('community.blockedWalkers.emptyTitle')}
            message={t('community.blockedWalkers.emptyMessage')}
          />
        ) : (
          <>
            <AppText color="textMuted">
              {t('community.blockedWalkers.explanation')}
            </AppText>
            <RowGroup>
              {walkers.map(walker => (
                <BlockedWalkerRow key={walker.walker_handle} walker={walker} />
              ))}
            </RowGroup>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
