import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CommunityRoute } from '../../api/generated';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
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
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <Card isFloating>
      <View style={isLargeText ? styles.stackedHeader : styles.header}>
        {!isLargeText && !isNarrowScreen && (
          <Avatar name={route.display_name} tone="highlight" />
        )}
        <View style={!isLargeText && styles.text}>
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
        <View style={[styles.buttons, isLargeText && styles.stackedButtons]}>
          {!route.is_current_user && (
            <IconButton
              icon="dots-vertical"
              color="textMuted"
              accessibilityLabel={t('community.moderation.openMenu')}
              onPress={() => onModerate({ kind: 'routeMenu', route })}
            />
          )}
          <IconButton
            icon="close"
            color="textMuted"
            accessibilityLabel={t('common.close')}
            onPress={onClose}
          />
        </View>
      </View>
      {!route.is_current_user && !isLargeText && (
        <View style={styles.invitation}>
          <Icon name="hands-pray" color="highlight" size={20} />
          <AppText style={styles.text}>
            {t('community.map.routeInvitation')}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedHeader: { flexDirection: 'column-reverse' },
  stackedButtons: { alignSelf: 'flex-end', marginTop: -spacing.md },
  text: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    marginHorizontal: -spacing.md,
  },
  invitation: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
