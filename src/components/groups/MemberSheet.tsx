import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GroupMember } from '../../api/generated';
import { useGroupCommands } from '../../groups/useGroupCommands';
import { BottomSheet } from '../common/BottomSheet';
import { ConfirmForm } from '../common/ConfirmForm';
import { LinkRow } from '../common/LinkRow';
import { RowList } from '../common/RowList';

const ACTION_ICONS = {
  promote: 'account-star-outline',
  demote: 'account-outline',
  remove: 'account-remove-outline',
} as const;

type MemberAction = keyof typeof ACTION_ICONS;

interface MemberSheetProps {
  groupId: string;
  member: GroupMember;
  onClose(): void;
}

/** The menu and its confirmations share one sheet, because iOS presents one modal at a time. */
export function MemberSheet({
  groupId,
  member,
  onClose,
}: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const { setOrganiser, removeMember } = useGroupCommands(groupId);
  const [action, setAction] = useState<MemberAction | null>(null);
  const roleAction = member.is_organiser ? 'demote' : 'promote';
  const menuActions: MemberAction[] = member.is_current_user
    ? [roleAction]
    : [roleAction, 'remove'];

  return (
    <BottomSheet title={member.display_name} onClose={onClose}>
      {action ? (
        <ConfirmForm
          isDestructive={action === 'remove'}
          message={t(`groups.members.${action}.message`)}
          confirmLabel={t(`groups.members.${action}.label`)}
          onConfirm={() =>
            action === 'remove'
              ? removeMember(member.member_id)
              : setOrganiser(member.member_id, action === 'promote')
          }
          onClose={onClose}
        />
      ) : (
        <RowList>
          {menuActions.map(menuAction => (
            <LinkRow
              key={menuAction}
              icon={ACTION_ICONS[menuAction]}
              title={t(`groups.members.${menuAction}.label`)}
              isDestructive={menuAction === 'remove'}
              onPress={() => setAction(menuAction)}
            />
          ))}
        </RowList>
      )}
    </BottomSheet>
  );
}
