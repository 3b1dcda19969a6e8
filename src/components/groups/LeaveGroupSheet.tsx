import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Group } from '../../api/generated';
import { useMembership } from '../../groups/useMembership';
import { useOpenGroupList } from '../../groups/useOpenGroup';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { RadioRow } from '../common/RadioRow';

const CHOICES = ['keep', 'withdraw'] as const;

interface LeaveGroupSheetProps {
  group: Group;
  onClose(): void;
}

function getConsequence(
  group: Group,
): 'lastMember' | 'lastOrganiser' | 'member' {
  if (group.member_count === 1) {
    return 'lastMember';
  }
  return group.is_organiser && group.organiser_names.length === 1
    ? 'lastOrganiser'
    : 'member';
}

export function LeaveGroupSheet({
  group,
  onClose,
}: LeaveGroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const { leaveGroup } = useMembership();
  const openGroupList = useOpenGroupList();
  const [choice, setChoice] = useState<(typeof CHOICES)[number]>('keep');
  const consequence = getConsequence(group);

  return (
    <ConfirmSheet
      isDestructive
      title={t('groups.leave.title')}
      message={t(`groups.leave.message.${consequence}`)}
      confirmLabel={t('groups.leave.confirm')}
      onConfirm={async () => {
        await leaveGroup(group.id, { withdrawsStreets: choice === 'withdraw' });
        openGroupList();
      }}
      onClose={onClose}
    >
      {consequence !== 'lastMember' && (
        <View role="radiogroup" aria-label={t('groups.leave.streets')}>
          {CHOICES.map(option => (
            <RadioRow
              key={option}
              title={t(`groups.leave.${option}.title`)}
              subtitle={t(`groups.leave.${option}.subtitle`)}
              isSelected={option === choice}
              onPress={() => setChoice(option)}
            />
          ))}
        </View>
      )}
    </ConfirmSheet>
  );
}
