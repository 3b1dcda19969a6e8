import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Town } from '../../api/generated';
import { RowGroup } from '../common/RowGroup';
import { TextLink } from '../common/TextLink';
import { TownRow } from './TownRow';

/** A county can have over 100 towns, which would be slow to open and would hide the next group. */
const MAX_UNCOLLAPSED_COUNT = 25;
const COLLAPSED_COUNT = 15;

interface TownGroupProps {
  title: string;
  towns: readonly Town[];
  getSubtitle?(town: Town): string;
  onTownPress(town: Town): void;
}

export function TownGroup({
  title,
  towns,
  getSubtitle,
  onTownPress,
}: TownGroupProps): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && towns.length > MAX_UNCOLLAPSED_COUNT;

  if (towns.length === 0) {
    return null;
  }
  return (
    <RowGroup title={title}>
      {(isCollapsed ? towns.slice(0, COLLAPSED_COUNT) : towns).map(town => (
        <TownRow
          key={town.id}
          town={town}
          subtitle={getSubtitle?.(town)}
          onPress={onTownPress}
        />
      ))}
      {isCollapsed && (
        <TextLink
          label={t('community.ireland.showAll', { townCount: towns.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
