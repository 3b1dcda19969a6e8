import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Leaderboard, LeaderboardPeriod } from '../../api/generated';
import { formatRoundedDistance } from '../../community/formatRoundedDistance';
import { usePreferences } from '../../preferences/usePreferences';
import { spacing } from '../../styles/theme';
import { formatInteger, METERS_PER_UNIT } from '../../utils/format';
import { AppText } from '../common/AppText';
import { BrandPanel } from '../common/BrandPanel';
import { BrandFigure } from './BrandFigure';

interface CommunityTotalProps {
  period: LeaderboardPeriod;
  leaderboard: Leaderboard;
}

export function CommunityTotal({
  period,
  leaderboard,
}: CommunityTotalProps): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = usePreferences();
  const distanceM = leaderboard.total_distance_km * METERS_PER_UNIT.km;

  return (
    <BrandPanel accessible hillHeight={32} style={styles.panel}>
      <AppText variant="caption" color="onBrandSurfaceMuted">
        {t(`community.leaderboard.together.${period}`)}
      </AppText>
      <BrandFigure
        value={formatRoundedDistance(distanceM, distanceUnit)}
        color="onBrandSurface"
        suffix={t('community.leaderboard.walkers', {
          count: leaderboard.walker_count,
          formattedCount: formatInteger(leaderboard.walker_count),
        })}
      />
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingVertical: spacing.lg },
});
