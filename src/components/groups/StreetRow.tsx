import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatStreetLength } from '../../groups/format';
import { isPending, type Street } from '../../groups/streets';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { i18n } from '../../locales/i18n';
import { usePreferences } from '../../preferences/usePreferences';
import type { DistanceUnit } from '../../utils/format';
import { Badge } from '../common/Badge';
import { Icon, type IconName } from '../common/Icon';
import { RowContent } from '../common/RowContent';
import { Touchable } from '../common/Touchable';

function getIcon({ status, completedLengthM }: Street): IconName {
  if (status === 'excluded') {
    return 'minus-circle-outline';
  }
  if (status === 'completed') {
    return 'check-circle';
  }
  return completedLengthM > 0 ? 'circle-half-full' : 'circle-outline';
}

function describeStreet(street: Street, unit: DistanceUnit): string {
  const { status, lengthM, completedLengthM, manualCompletion } = street;
  const length = formatStreetLength(lengthM, unit);
  if (status === 'completed' && manualCompletion !== null) {
    return i18n.t(`groups.streets.manual.${manualCompletion}`, { length });
  }
  return isPending(street) && completedLengthM > 0
    ? i18n.t('groups.streets.remaining', {
        length: formatStreetLength(lengthM - completedLengthM, unit),
      })
    : length;
}

interface StreetRowProps {
  street: Street;
  onPress(): void;
}

export function StreetRow({ street, onPress }: StreetRowProps): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = usePreferences();
  const isLargeText = useIsLargeText();
  const isOwn = street.ownClaimExpiresAt !== null;
  const description = describeStreet(street, distanceUnit);
  const claimLabel =
    street.status === 'claimed' &&
    t(isOwn ? 'groups.streets.ownClaim' : 'groups.streets.claimed');
  const details = [description, claimLabel].filter(Boolean);

  return (
    <Touchable
      accessibilityLabel={[street.name, ...details].join(', ')}
      onPress={onPress}
    >
      <RowContent
        icon={getIcon(street)}
        iconColor={street.completedLengthM > 0 ? 'mapGold' : 'controlBorder'}
        title={street.name}
        subtitle={isLargeText ? details.join(' · ') : description}
        trailing={
          claimLabel && !isLargeText ? (
            <Badge label={claimLabel} tone={isOwn ? 'primary' : 'neutral'} />
          ) : (
            <Icon name="chevron-right" color="textMuted" />
          )
        }
      />
    </Touchable>
  );
}
