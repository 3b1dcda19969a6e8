import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GroupChoice } from '../../groups/useGroupChoice';
import { SwitchRow } from '../common/SwitchRow';

export function GroupChoiceRow({
  groups,
  groupIds,
  setIsCounted,
}: GroupChoice): ReactElement {
  const { t } = useTranslation();
  const isCounted = groupIds.length > 0;
  const names =
    groups.map(({ name }) => name).join(', ') || t('groups.choice.formerGroup');

  return (
    <SwitchRow
      icon="road-variant"
      title={t('groups.choice.title')}
      subtitle={t(isCounted ? 'groups.choice.on' : 'groups.choice.off', {
        names,
      })}
      value={isCounted}
      onChange={setIsCounted}
    />
  );
}
