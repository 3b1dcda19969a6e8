import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { formatContribution, formatProgress } from '../../groups/format';
import { useGroup } from '../../groups/useGroup';
import { useOpenGroup } from '../../groups/useOpenGroup';
import { useWalkContributions } from '../../groups/useWalkContributions';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStoreSelector } from '../../hooks/useStore';
import { usePreferences } from '../../preferences/usePreferences';
import { spacing } from '../../styles/theme';
import type { SavedWalk } from '../../types/walk';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';
import { describeFailure } from '../community/describeFailure';
import { ContributionDetails } from './ContributionDetails';
import { GroupHero } from './GroupHero';

const SKELETON_HEIGHTS = [88, 180];

/** Follows Save, for a `walk` that counts for at least one group. */
export function ContributionSummary({
  walk,
}: {
  walk: SavedWalk;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { distanceUnit } = usePreferences();
  const isLargeText = useIsLargeText();
  const { groups, syncQueue } = useRuntime();
  const openGroup = useOpenGroup();
  const isSyncing = useStoreSelector(syncQueue, state => state.isSyncing);
  const { snapshot, failure } = useWalkContributions(walk);
  const contributions = snapshot?.data.groups;
  const mainContribution = contributions?.at(0);
  const { group, streetList } = useGroup(
    mainContribution?.group_id ?? walk.groupIds.at(0) ?? null,
  );

  // The live update can be seconds later, and the picture must show this walk.
  useEffect(() => {
    if (walk.syncState === 'synced') {
      void groups.refreshGroups();
    }
  }, [walk.syncState, groups]);

  function renderContent(): ReactNode {
    if (contributions) {
      return contributions.map(contribution => (
        <ContributionDetails
          key={contribution.group_id}
          contribution={contribution}
          date={walk.localDate}
          showsName={contributions.length > 1}
        />
      ));
    }
    if (walk.syncState !== 'synced' && !isSyncing) {
      return (
        <Banner
          icon="cloud-upload-outline"
          tone="primary"
          message={t(
            walk.syncState === 'failed'
              ? 'groups.contribution.failed'
              : 'groups.contribution.queued',
          )}
        />
      );
    }
    return failure ? (
      <Banner {...describeFailure(failure, t)} />
    ) : (
      <Skeleton heights={SKELETON_HEIGHTS} />
    );
  }

  return (
    <Screen
      hero={
        <GroupHero
          streetList={streetList}
          overline={group?.name ?? ''}
          title={
            mainContribution
              ? formatContribution(mainContribution, distanceUnit)
              : t('groups.contribution.saved')
          }
          caption={group ? formatProgress(group) : ''}
          exitIcon="close"
        />
      }
      footer={
        <View style={styles.actions}>
          {group && !isLargeText && (
            <Button
              variant="text"
              label={t('groups.join.open')}
              onPress={() => openGroup(group.id)}
              style={styles.action}
            />
          )}
          <Button
            label={t('common.done')}
            onPress={navigation.goBack}
            style={styles.mainAction}
          />
        </View>
      }
    >
      <View style={styles.content}>{renderContent()}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
  actions: {
    flexDirection: 'row',

    columnGap: spacing.sm,
  },
  action: { flexGrow: 1 },
  mainAction: { flexGrow: 6 },
});
