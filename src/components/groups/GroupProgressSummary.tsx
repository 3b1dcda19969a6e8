import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Group } from '../../api/generated';
import { useTheme } from '../../context/ThemeContext';
import { formatStreetCount } from '../../groups/format';
import { getCompletedFraction } from '../../groups/progress';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { MapLine } from '../../services/map';
import { radii, spacing } from '../../styles/theme';
import { formatInteger } from '../../utils/format';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { getLineStyle } from '../map/mapShapeStyles';

function LegendItem({
  variant,
  label,
}: {
  variant: MapLine['variant'];
  label: string;
}): ReactElement {
  const { color, width } = getLineStyle(variant, useTheme().colors);
  return (
    <View style={styles.legendItem}>
      <View
        style={[styles.swatch, { height: width, backgroundColor: color }]}
      />
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

export function GroupProgressSummary({
  group,
}: {
  group: Group;
}): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const fraction = getCompletedFraction(group);

  return (
    <>
      <View accessible style={styles.count}>
        <AppText variant="figure" color="highlight">
          {formatInteger(group.completed_street_count)}{' '}
        </AppText>
        <AppText>
          {t('groups.progress.suffix', {
            streets: formatStreetCount(group.street_count),
          })}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} color="mapGold" />
      {!isShortScreen && (
        <View style={styles.legend}>
          <LegendItem
            variant="completedStreet"
            label={t('groups.progress.completedLegend', {
              percent: Math.floor(100 * fraction),
            })}
          />
          <LegendItem
            variant="pendingStreet"
            label={t('groups.streets.filters.pending')}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 18, borderRadius: radii.pill },
});
