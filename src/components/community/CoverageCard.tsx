import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatArea } from '../../community/formatArea';
import { ROUTE_WINDOW_DAYS } from '../../community/queries';
import type { CommunityRoutesResult } from '../../community/useCommunityRoutes';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { usePreferences } from '../../preferences/usePreferences';
import { spacing, typography } from '../../styles/theme';
import { formatInteger } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Skeleton } from '../common/Skeleton';
import { Stat, StatGroup } from '../common/Stat';
import { AcrossIrelandLink } from './AcrossIrelandLink';

interface CoverageCardProps {
  result: CommunityRoutesResult;
}

function CoverageStats({
  result: { snapshot, failure, matchesViewport },
  variant,
}: {
  result: CommunityRoutesResult;
  variant: 'figure' | 'figureSmall';
}): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = usePreferences();
  const isLargeText = useIsLargeText();
  const data = snapshot?.data;

  // Another viewport's figures are shown only when this one's cannot be loaded.
  if (!data || !(matchesViewport || failure)) {
    const height =
      typography[variant].lineHeight + typography.caption.lineHeight;
    return <Skeleton heights={[height]} />;
  }
  const area = formatArea(data.covered_area_m2, distanceUnit);
  const count = data.route_count;
  const formattedCount = formatInteger(count);

  if (isLargeText) {
    return (
      <AppText variant="label">
        {t(
          matchesViewport
            ? 'community.map.summary'
            : 'community.map.lastViewSummary',
          { area, count, formattedCount },
        )}
      </AppText>
    );
  }
  return (
    <StatGroup>
      <Stat
        variant={variant}
        value={area}
        label={
          matchesViewport
            ? t('community.map.covered')
            : t('community.map.coveredInLastView')
        }
      />
      <Stat
        variant={variant}
        value={formattedCount}
        label={t('community.map.walks', { count, days: ROUTE_WINDOW_DAYS })}
      />
    </StatGroup>
  );
}

export function CoverageCard({ result }: CoverageCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isCompact = useIsShortScreen() || isLargeText;
  const hasStats = result.snapshot !== undefined || result.failure === null;

  return (
    <Card isFloating style={styles.card}>
      {hasStats && (
        <>
          <View style={styles.stats}>
            <CoverageStats
              result={result}
              variant={isCompact ? 'figureSmall' : 'figure'}
            />
          </View>
          <Divider />
        </>
      )}
      <AcrossIrelandLink isCompact={isCompact} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  stats: { paddingVertical: spacing.md },
});
