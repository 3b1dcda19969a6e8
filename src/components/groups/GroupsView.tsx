import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Group } from '../../api/generated';
import { getPhase } from '../../groups/dates';
import { formatProgress } from '../../groups/format';
import { isFinished } from '../../groups/progress';
import { useGroups } from '../../groups/useGroups';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../styles/theme';
import { Button } from '../common/Button';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';
import { ScrollArea } from '../common/ScrollArea';
import { StatusMessage } from '../common/StatusMessage';
import { OldCopyBanner } from '../community/OldCopyBanner';
import { QueryPlaceholder } from '../community/QueryPlaceholder';
import { GroupCard } from './GroupCard';
import { JoinCodeSheet } from './JoinCodeSheet';

const SKELETON_HEIGHTS = [320, 64];
/** Each picture decodes all the streets of its group. */
const MAX_PICTURE_COUNT = 2;

function GroupList({ groups }: { groups: Group[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isShortScreen = useIsShortScreen();
  const endedGroups = groups.filter(
    group => getPhase(group, today) === 'ended',
  );

  if (groups.length === 0) {
    return (
      <StatusMessage
        icon={isShortScreen ? undefined : 'home-group'}
        title={t('groups.list.emptyTitle')}
        message={t('groups.list.emptyMessage')}
      />
    );
  }
  return (
    <>
      {groups
        .filter(group => !endedGroups.includes(group))
        .map((group, index) => (
          <GroupCard
            key={group.id}
            listedGroup={group}
            showsPicture={index < MAX_PICTURE_COUNT}
          />
        ))}
      {endedGroups.length > 0 && (
        <RowGroup title={t('groups.list.ended')}>
          {endedGroups.map(group => (
            <LinkRow
              key={group.id}
              icon={isFinished(group) ? 'check-decagram' : 'history'}
              iconColor={isFinished(group) ? 'highlight' : 'primary'}
              title={group.name}
              subtitle={formatProgress(group)}
              onPress={() =>
                navigation.navigate('Group', { groupId: group.id })
              }
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function GroupsView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groups, result } = useGroups();
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  return (
    <>
      <ScrollArea contentContainerStyle={styles.content}>
        <OldCopyBanner result={result} />
        {result.snapshot ? (
          <GroupList groups={groups} />
        ) : (
          <QueryPlaceholder
            failure={result.failure}
            skeletonHeights={SKELETON_HEIGHTS}
          />
        )}
        <View style={styles.actions}>
          <Button
            label={t('groups.code.title')}
            onPress={() => setIsEnteringCode(true)}
          />
          <Button
            variant="text"
            label={t('groups.start.title')}
            onPress={() => navigation.navigate('StartGroup')}
          />
        </View>
      </ScrollArea>
      {isEnteringCode && (
        <JoinCodeSheet onClose={() => setIsEnteringCode(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  actions: { gap: spacing.xs, marginTop: 'auto' },
});
