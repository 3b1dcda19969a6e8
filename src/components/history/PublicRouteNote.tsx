import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { PublicRouteView } from '../../history/usePublicRoute';
import { radii, spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { TextLink } from '../common/TextLink';
import { getLineStyle } from '../map/mapShapeStyles';

const LEGEND_VARIANTS = ['route', 'hidden'] as const;

/** Says which part of a shared route other walkers see. */
export function PublicRouteNote({
  publicRoute,
}: {
  publicRoute: PublicRouteView;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.note}>
      {publicRoute.status === 'visible' && (
        <View style={styles.legend}>
          {LEGEND_VARIANTS.map(variant => {
            const { color, width } = getLineStyle(variant, colors);
            return (
              <View key={variant} style={styles.legendItem}>
                <View
                  style={[
                    styles.swatch,
                    { height: width, backgroundColor: color },
                  ]}
                />
                <AppText variant="label">
                  {t(`history.publicRoute.legend.${variant}`)}
                </AppText>
              </View>
            );
          })}
        </View>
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
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 24, borderRadius: radii.pill },
});
