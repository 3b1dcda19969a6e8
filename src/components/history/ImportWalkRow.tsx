import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import type { ImportStatus, ReviewedWalk } from '../../gpx/importReview';
import { getWalkTitle } from '../../history/walkTitle';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePreferences } from '../../preferences/usePreferences';
import { spacing } from '../../styles/theme';
import {
  formatDistance,
  formatDuration,
  formatWalkStart,
} from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { TrackOutline } from './TrackOutline';

const STATUS_ICONS: Record<ImportStatus, IconName> = {
  selected: 'checkbox-marked',
  unselected: 'checkbox-blank-outline',
  duplicate: 'content-duplicate',
  imported: 'check-circle-outline',
};

interface ImportWalkRowProps {
  reviewedWalk: ReviewedWalk;
  onSelect(localId: string, isSelected: boolean): void;
}

export function ImportWalkRow({
  reviewedWalk: { walk, outline, status, omission, isSplit },
  onSelect,
}: ImportWalkRowProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useRuntime().services;
  const { distanceUnit } = usePreferences();
  const isLargeText = useIsLargeText();
  const isSelectable = status === 'selected' || status === 'unselected';
  const isIncluded = status === 'selected' || status === 'imported';

  function getRemark(): string | null {
    if (!isSelectable) {
      return t(`history.import.remarks.${status}`);
    }
    if (omission !== 'none') {
      return t(`history.import.remarks.${omission}Omitted`);
    }
    return isSplit ? t('history.import.remarks.split') : null;
  }

  const title = getWalkTitle(walk);
  const start = formatWalkStart(walk, clock.getTimeMs());
  const distance =
    outline.length > 0
      ? formatDistance(walk.distanceM, distanceUnit)
      : t('walk.route.unavailable');
  const figures = `${distance} · ${formatDuration(walk.movingSeconds)}`;
  const remark = getRemark();

  return (
    <Touchable
      role="checkbox"
      aria-checked={isIncluded}
      disabled={!isSelectable}
      accessibilityLabel={[title, start, figures, remark]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onSelect(walk.localId, !isIncluded)}
    >
      <Card style={styles.card}>
        <View style={styles.summary}>
          {!isLargeText && <TrackOutline outline={outline} source="imported" />}
          <View style={styles.text}>
            <AppText variant="bodyStrong" numberOfLines={isLargeText ? 3 : 2}>
              {title}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {start}
            </AppText>
            <AppText variant="caption">{figures}</AppText>
          </View>
          <Icon
            name={STATUS_ICONS[status]}
            color={isIncluded ? 'primary' : 'textMuted'}
            size={28}
          />
        </View>
        {remark !== null && (
          <AppText
            variant="caption"
            color={status === 'imported' ? 'primary' : 'highlight'}
          >
            {remark}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
