import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../api/generated';
import type { CompletionChange } from '../../groups/manualCompletions';
import type { Street } from '../../groups/streets';
import { useGroupCommands } from '../../groups/useGroupCommands';
import { useManualCompletions } from '../../groups/useManualCompletions';
import { useAction } from '../../hooks/useAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useToday } from '../../hooks/useToday';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';

interface StreetActionsProps {
  group: Group;
  street: Street;
}

/** Claiming needs a connection. A manual completion and its undoing are queued. */
export function StreetActions({
  group,
  street,
}: StreetActionsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { setStreetClaimed, setStreetExcluded } = useGroupCommands(group.id);
  const { queueChange } = useManualCompletions(group.id);
  const claimAction = useAction((isClaimed: boolean) =>
    setStreetClaimed(street.id, isClaimed),
  );
  const includeAction = useAction(() => setStreetExcluded(street.id, false));
  const completionAction = useAction((action: CompletionChange['action']) =>
    queueChange({ action, streetIds: [street.id], date: today }),
  );
  const getIcon = (icon: IconName): IconName | undefined =>
    isLargeText ? undefined : icon;

  if (street.status === 'excluded') {
    return (
      <Button
        label={t('groups.street.include')}
        isLoading={includeAction.isPending}
        onPress={includeAction.runAction}
      />
    );
  }
  if (street.status === 'completed') {
    return (
      <Button
        variant="secondary"
        icon={getIcon('undo')}
        label={t('groups.street.undo')}
        onPress={() =>
          completionAction.runAction(
            street.manualCompletion === 'own' ? 'undoOwn' : 'undoAll',
          )
        }
      />
    );
  }
  return (
    <>
      {street.status === 'pending' && (
        <Button
          icon={getIcon('bookmark-outline')}
          label={t('groups.street.claim')}
          isLoading={claimAction.isPending}
          onPress={() => claimAction.runAction(true)}
        />
      )}
      {street.ownClaimExpiresAt !== null && (
        <Button
          variant="secondary"
          icon={getIcon('bookmark-off-outline')}
          label={t('groups.street.release')}
          isLoading={claimAction.isPending}
          onPress={() => claimAction.runAction(false)}
        />
      )}
      <Button
        variant="secondary"
        icon={getIcon('check')}
        label={t('groups.street.complete')}
        onPress={() => completionAction.runAction('complete')}
      />
    </>
  );
}
