import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../api/generated';
import { formatStreetCount, formatStreetLength } from '../../groups/format';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { usePreferences } from '../../preferences/usePreferences';
import { AppText } from '../common/AppText';
import { BrandPanel } from '../common/BrandPanel';
import { GroupHeading } from './GroupHeading';

/** Replaces the progress of a finished group. */
export function GroupThanks({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = usePreferences();
  const isShortScreen = useIsShortScreen();
  useAnnouncement(t('groups.finished.title'));

  return (
    <BrandPanel hillHeight={36}>
      <GroupHeading
        isLarge={!isShortScreen}
        overline={t('groups.finished.overline')}
        title={t('groups.finished.title')}
      />
      <AppText color="onBrandSurface">
        {t('groups.finished.message', {
          streets: formatStreetCount(group.street_count),
          length: formatStreetLength(group.length_m, distanceUnit),
        })}
      </AppText>
      {!isShortScreen && (
        <AppText variant="caption" color="onBrandSurfaceMuted">
          {t('groups.finished.blessing')}
        </AppText>
      )}
    </BrandPanel>
  );
}
