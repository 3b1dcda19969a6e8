import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteVisibility } from '../../api/generated';
import type { IconName } from '../common/Icon';
import { RadioRow } from '../common/RadioRow';

export const ROUTE_VISIBILITIES: RouteVisibility[] = [
  'public_named',
  'public_anonymous',
  'private',
];

const ICONS: Record<RouteVisibility, IconName> = {
  public_named: 'earth',
  public_anonymous: 'account-outline',
  private: 'lock-outline',
};

interface VisibilityRowProps {
  visibility: RouteVisibility;
  selectedVisibility: RouteVisibility;
  onSelect(visibility: RouteVisibility): void;
}

export function VisibilityRow({
  visibility,
  selectedVisibility,
  onSelect,
}: VisibilityRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RadioRow
      icon={ICONS[visibility]}
      title={t(`profile.visibility.${visibility}.title`)}
      subtitle={t(`profile.visibility.${visibility}.subtitle`)}
      isSelected={visibility === selectedVisibility}
      onPress={() => onSelect(visibility)}
    />
  );
}
