import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { getErrorMessage } from '../../api/getErrorMessage';
import { useTheme } from '../../context/ThemeContext';
import type { Area } from '../../groups/area';
import { formatStreetCount, formatStreetLength } from '../../groups/format';
import type { AreaPreviewResult } from '../../groups/useAreaPreview';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { i18n } from '../../locales/i18n';
import { usePreferences } from '../../preferences/usePreferences';
import { AppText } from '../common/AppText';
import { Stat } from '../common/Stat';

interface AreaStatusProps extends Omit<AreaPreviewResult, 'streetList'> {
  area: Area;
  isComplete: boolean;
}

function describeProblem({
  area,
  isComplete,
  preview,
  failure,
}: AreaStatusProps): string | undefined {
  if (!isComplete) {
    return i18n.t(`groups.area.incomplete.${area.shape}`);
  }
  if (preview) {
    return preview.status === 'valid'
      ? undefined
      : i18n.t(`groups.area.status.${preview.status}`);
  }
  return failure ? getErrorMessage(failure.error) : undefined;
}

/** The street count of an area, or the reason why it has none. */
export function AreaStatus(props: AreaStatusProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { distanceUnit } = usePreferences();
  const { area, preview } = props;
  const problem = describeProblem(props);
  useAnnouncement(
    problem ?? (preview && formatStreetCount(preview.street_count)),
  );

  if (problem !== undefined) {
    return (
      <AppText variant="caption" align="center">
        {problem}
      </AppText>
    );
  }
  if (!preview) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
      />
    );
  }
  const isCircle = area.shape === 'circle';
  return (
    <View>
      <Stat
        align="center"
        value={formatStreetCount(preview.street_count)}
        label={t(isCircle ? 'groups.area.diameter' : 'groups.area.length', {
          length: formatStreetLength(
            isCircle ? 2 * area.radiusM : preview.length_m,
            distanceUnit,
          ),
        })}
      />
    </View>
  );
}
