import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CommunityRoute } from '../../api/generated';
import { isNamedWalker } from '../../community/namedWalker';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import type { ModerationRequest } from './ModerationSheet';

interface SelectedRouteCardProps {
  route: CommunityRoute;
  onModerate(request: ModerationRequest): void;
  onClose(): void;
}

export function SelectedRouteCard({
  route,
  onModerate,
  onClose,
}: SelectedRouteCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Card isFloating style={styles.card}>
      <View style={styles.header}>
        {!isLargeText && <Avatar name={route.display_name} tone="highlight" />}
        <View style={styles.text}>
          <AppText
            role="heading"
            variant="subheading"
            maxFontSizeMultiplier={1.5}
          >
            {route.display_name ?? t('common.anonymousWalker')}
          </AppText>
          {(route.is_current_user || !isLargeText) && (
            <AppText variant="caption" color="textMuted">
              {route.is_current_user
                ? t('community.map.ownRoute')
                : t('community.map.routeDetail')}
            </AppText>
          )}
        </View>
        <IconButton
          icon="close"
          color="textMuted"
          accessibilityLabel={t('common.close')}
          onPress={onClose}
          style={styles.closeButton}
        />
      </View>
      {!route.is_current_user && (
        <View style={styles.actions}>
          <Chip
            icon="message-alert-outline"
            label={t('community.moderation.report')}
            onPress={() => onModerate({ kind: 'reportRoute', route })}
          />
          {isNamedWalker(route) ? (
            <Chip
              icon="account-cancel-outline"
              label={t('community.moderation.block')}
              onPress={() => onModerate({ kind: 'blockWalker', walker: route })}
            />
          ) : (
            <Chip
              icon="eye-off-outline"
              label={t('community.moderation.hide')}
              onPress={() => onModerate({ kind: 'hideRoute', route })}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  closeButton: { alignSelf: 'flex-start', marginHorizontal: -spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
