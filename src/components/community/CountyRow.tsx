import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CountyProgress } from '../../community/townProgress';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { getRowLabel } from '../common/RowContent';
import { Touchable } from '../common/Touchable';

interface CountyRowProps {
  county: CountyProgress;
  onPress(): void;
}

export function CountyRow({
  county: { name, fraction, ...counts },
  onPress,
}: CountyRowProps): ReactElement {
  const { t } = useTranslation();
  const subtitle = t('community.ireland.countyProgress', counts);
  const isComplete = fraction === 1;

  return (
    <Touchable
      accessibilityLabel={getRowLabel({ title: name, subtitle })}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.progress}>
        <View style={styles.labels}>
          <AppText style={styles.name}>{name}</AppText>
          <AppText
            variant={isComplete ? 'label' : 'caption'}
            color={isComplete ? 'highlight' : 'textMuted'}
          >
            {subtitle}
          </AppText>
        </View>
        <ProgressBar fraction={fraction} color="mapGold" />
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  progress: { flex: 1, gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
