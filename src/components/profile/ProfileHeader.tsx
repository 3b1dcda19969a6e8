import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '../../api/generated';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useWalkHistory } from '../../walks/useWalkHistory';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { EditNameSheet } from './EditNameSheet';

export function ProfileHeader({
  profile,
}: {
  profile: Profile | null;
}): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const showsAvatar = !useIsNarrowScreen() && !isLargeText;
  const firstWalkTimeMs =
    useWalkHistory().walks.at(-1)?.startedAtMs ?? Infinity;
  const [isEditing, setIsEditing] = useState(false);

  return (
    <View style={styles.header}>
      {showsAvatar && <Avatar name={profile?.display_name ?? null} isLarge />}
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {profile?.display_name ?? t('profile.guestName')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {profile
            ? t('profile.walkingSince', {
                month: format(
                  Math.min(Date.parse(profile.created_at), firstWalkTimeMs),
                  'MMMM yyyy',
                ),
              })
            : t('profile.guestSubtitle')}
        </AppText>
      </View>
      {profile && (
        <IconButton
          icon="pencil-outline"
          color="textMuted"
          accessibilityLabel={t('profile.editName')}
          onPress={() => setIsEditing(true)}
          style={styles.edit}
        />
      )}
      {profile && isEditing && (
        <EditNameSheet
          displayName={profile.display_name}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  edit: { marginHorizontal: -spacing.md },
});
