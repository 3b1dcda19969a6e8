import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PublicRouteView } from '../../history/usePublicRoute';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { TextLink } from '../common/TextLink';
import { LineLegend } from '../map/LineLegend';

const LEGEND_VARIANTS = ['route', 'hidden'] as const;

/** Says which part of a shared route other walkers see. */
export function PublicRouteNote({
  publicRoute,
}: {
  publicRoute: PublicRouteView;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.note}>
      {publicRoute.status === 'visible' && (
        <LineLegend
          items={LEGEND_VARIANTS.map(variant => ({
            variant,
            label: t(`history.publicRoute.legend.${variant}`),
          }))}
        />
      )}
      <AppText variant="caption" color="textMuted">
        {t(`history.publicRoute.${publicRoute.status}`)}
      </AppText>
      {publicRoute.status === 'error' && (
        <TextLink label={t('common.retry')} onPress={publicRoute.refetch} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs, paddingVertical: spacing.md },
});
