import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Group } from '../../api/generated';
import { formatStreetCount } from '../../groups/format';
import { getCompletedFraction } from '../../groups/progress';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { formatInteger } from '../../utils/format';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { LineLegend } from '../map/LineLegend';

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
        <LineLegend
          items={[
            {
              variant: 'completedStreet',
              label: t('groups.progress.completedLegend', {
                percent: Math.floor(100 * fraction),
              }),
            },
            {
              variant: 'pendingStreet',
              label: t('groups.streets.filters.pending'),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
});
