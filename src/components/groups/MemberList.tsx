import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Group, GroupMember } from '../../api/generated';
import { useCommunityQuery } from '../../community/useCommunityQuery';
import { createMembersQuery } from '../../groups/queries';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/theme';
import { AppList } from '../common/AppList';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { CardListItem } from '../common/CardListItem';
import { Icon } from '../common/Icon';
import { getRowLabel, RowContent } from '../common/RowContent';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { StatusMessage } from '../common/StatusMessage';
import { Touchable } from '../common/Touchable';
import { OldCopyBanner } from '../community/OldCopyBanner';
import { QueryPlaceholder } from '../community/QueryPlaceholder';
import { MemberSheet } from './MemberSheet';

const SKELETON_HEIGHTS = [56, 56, 56, 56];

function MemberRow({
  member,
  onPress,
}: {
  member: GroupMember;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const roles = [
    member.is_current_user && t('community.leaderboard.you'),
    member.is_organiser && t('groups.members.organiser', { count: 1 }),
  ].filter(Boolean);
  const rowProps = {
    title: member.display_name,
    subtitle: roles.join(' · ') || undefined,
  };

  return (
    <Touchable
      accessibilityLabel={getRowLabel(rowProps)}
      onPress={onPress}
      style={styles.row}
    >
      {!isLargeText && (
        <Avatar
          name={member.display_name}
          tone={member.is_organiser ? 'highlight' : 'primary'}
        />
      )}
      <View style={styles.rowContent}>
        <RowContent
          {...rowProps}
          trailing={<Icon name="dots-vertical" color="textMuted" />}
        />
      </View>
    </Touchable>
  );
}

export function MemberList({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const result = useCommunityQuery(
    createMembersQuery(group.id),
    group.is_organiser,
  );
  const [selectedMember, setSelectedMember] = useState<GroupMember | null>(
    null,
  );
  const members = group.is_organiser && result.snapshot?.data.members;
  const header = (
    <ScreenHeader
      title={t('groups.members.title')}
      onBack={navigation.goBack}
    />
  );

  if (!members) {
    return (
      <Screen header={header}>
        {group.is_organiser ? (
          <QueryPlaceholder
            failure={result.failure}
            skeletonHeights={SKELETON_HEIGHTS}
          />
        ) : (
          <StatusMessage
            icon="account-star-outline"
            title={t('groups.members.organisersOnly')}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} header={header}>
      <AppList
        data={members}
        keyExtractor={member => member.member_id}
        renderItem={({ item, index }) => (
          <CardListItem
            isFirst={index === 0}
            isLast={index === members.length - 1}
          >
            <MemberRow member={item} onPress={() => setSelectedMember(item)} />
          </CardListItem>
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <OldCopyBanner result={result} />
            <AppText color="textMuted">
              {t('groups.members.explanation')}
            </AppText>
          </View>
        }
        contentContainerStyle={styles.list}
      />
      {selectedMember && (
        <MemberSheet
          groupId={group.id}
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, paddingTop: spacing.sm },
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowContent: { flex: 1 },
});
