import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Town } from '../../api/generated';
import { Icon } from '../common/Icon';
import { RowContent } from '../common/RowContent';
import { Touchable } from '../common/Touchable';

interface TownRowProps {
  town: Town;
  subtitle?: string;
  onPress(town: Town): void;
}

export function TownRow({
  town,
  subtitle,
  onPress,
}: TownRowProps): ReactElement {
  const { t } = useTranslation();
  const status = t(
    town.covered ? 'community.ireland.covered' : 'community.ireland.uncovered',
  );

  return (
    <Touchable
      accessibilityLabel={[town.name, subtitle, status]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(town)}
    >
      <RowContent
        icon={town.covered ? 'check-circle' : 'map-marker-outline'}
        iconColor={town.covered ? 'mapGold' : 'primary'}
        title={town.name}
        subtitle={subtitle}
        trailing={<Icon name="chevron-right" color="textMuted" />}
      />
    </Touchable>
  );
}
