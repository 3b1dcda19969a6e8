import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { NamedWalker } from '../../community/namedWalker';
import { useTheme } from '../../context/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useModeration } from '../../community/useModeration';
import { sizes, spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Touchable } from '../common/Touchable';

export function BlockedWalkerRow({
  walker,
}: {
  walker: NamedWalker;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { unblockWalker } = useModeration();
  const unblockAction = useAction(() => unblockWalker(walker));
  const name = walker.display_name;

  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {!isLargeText && <Avatar name={name} tone="neutral" />}
      <AppText style={!isLargeText && styles.name}>{name}</AppText>
      <Touchable
        accessibilityLabel={t('community.blockedWalkers.unblockLabel', {
          name,
        })}
        aria-busy={unblockAction.isPending}
        onPress={unblockAction.runAction}
        style={styles.button}
      >
        {unblockAction.isPending ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <AppText variant="bodyStrong" color="primary">
            {t('community.blockedWalkers.unblock')}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
