import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WalkContribution } from '../../api/generated';
import { useRuntime } from '../../context/RuntimeContext';
import {
  formatContribution,
  formatProgress,
  formatStreetLength,
} from '../../groups/format';
import { useGroup } from '../../groups/useGroup';
import { useOpenGroup } from '../../groups/useOpenGroup';
import { useWalkContributions } from '../../groups/useWalkContributions';
import { useStoreSelector } from '../../hooks/useStore';
import { usePreferences } from '../../preferences/usePreferences';
import { spacing } from '../../styles/theme';
import type { SavedWalk } from '../../types/walk';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';
import { describeFailure } from '../community/describeFailure';
import { GroupHero } from './GroupHero';
import { HiddenZoneOffer } from './HiddenZoneOffer';
import { StreetNames } from '../map/StreetNames';

const SKELETON_HEIGHTS = [88, 180];

function ContributionDetails({
  contribution,
  date,
  showsName,
}: {
  contribution: WalkContribution;
  date: string;
  showsName: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = usePreferences();
  const {
    name,
    added_streets: streets,
    added_length_m: lengthM,
  } = contribution;

  return (
    <>
      <View style={styles.section}>
        {showsName && (
          <AppText variant="label" color="highlight">
            {name}
          </AppText>
        )}
        {streets.length === 0 ? (
          <AppText>{t('groups.contribution.noneMessage')}</AppText>
        ) : (
          <>
            <AppText role="heading" variant="subheading">
              {t('groups.contribution.added', {
                length: formatStreetLength(lengthM, distanceUnit),
              })}
            </AppText>
            <StreetNames names={streets.map(street => street.name)} />
          </>
        )}
      </View>
      <HiddenZoneOffer contribution={contribution} date={date} />
    </>
  );
}

/** Follows Save, for a `walk` that counts for at least one group. */
export function ContributionSummary({
  walk,
}: {
  walk: SavedWalk;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { distanceUnit } = usePreferences();
  const openGroup = useOpenGroup();
  const isSyncing = useStoreSelector(
    useRuntime().syncQueue,
    state => state.isSyncing,
  );
  const { snapshot, failure } = useWalkContributions(walk);
  const contributions = snapshot?.data.groups;
  const mainContribution = contributions?.at(0);
  const { group, streetList } = useGroup(
    mainContribution?.group_id ?? walk.groupIds.at(0) ?? null,
  );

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
          onClose={navigation.goBack}
        />
      }
      footer={
        <View style={styles.actions}>
          {group && (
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
  content: { gap: spacing.md, paddingTop: spacing.sm },
  section: { gap: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    columnGap: spacing.sm,
  },
  action: { flexGrow: 1 },
  mainAction: { flexGrow: 6 },
});
