import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../api/generated';
import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { formatDatesAndMembers } from '../../groups/format';
import { useGroupCommands } from '../../groups/useGroupCommands';
import { useMembership } from '../../groups/useMembership';
import { useOpenGroupList } from '../../groups/useOpenGroup';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useToday';
import { SignedInScreen } from '../account/SignedInScreen';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { LinkRow } from '../common/LinkRow';
import { RowContent } from '../common/RowContent';
import { RowGroup } from '../common/RowGroup';
import { OldCopyBanner } from '../community/OldCopyBanner';
import type { LoadedGroup } from './GroupLoader';
import { LeaveGroupSheet } from './LeaveGroupSheet';
import { OrganiserRows } from './OrganiserRows';
import { PublicPageSection } from './PublicPageSection';

const ACTION_ICONS = {
  replaceCode: 'key-change',
  report: 'message-alert-outline',
  leave: 'logout',
  delete: 'trash-can-outline',
} as const;

type GroupAction = keyof typeof ACTION_ICONS;

const ORGANISER_ACTIONS: GroupAction[] = ['replaceCode', 'leave', 'delete'];
const MEMBER_ACTIONS: GroupAction[] = ['report', 'leave'];

function MemberRows({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const openAction = useAction(useRuntime().services.links.openUrl);
  const page = group.public_page;

  return (
    <RowGroup>
      <RowContent
        icon="road-variant"
        title={group.name}
        subtitle={formatDatesAndMembers(group, today)}
      />
      <RowContent
        icon="account-star-outline"
        title={t('groups.members.organiser', {
          count: group.organiser_names.length,
        })}
        subtitle={group.organiser_names.join(', ')}
      />
      {page && (
        <LinkRow
          icon="projector-screen-outline"
          title={t('groups.publicPage.title')}
          subtitle={t('groups.publicPage.memberSubtitle')}
          onPress={() => openAction.runAction(page.url)}
        />
      )}
    </RowGroup>
  );
}

export function GroupSettings({
  group,
  streetList,
  result,
}: LoadedGroup): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { replaceJoinCode, reportName } = useGroupCommands(group.id);
  const { deleteGroup } = useMembership();
  const openGroupList = useOpenGroupList();
  const [openAction, setOpenAction] = useState<GroupAction | null>(null);
  const closeSheet = (): void => setOpenAction(null);

  const confirmations = {
    async replaceCode() {
      await replaceJoinCode();
      showToast(t('groups.replaceCode.done'));
    },
    async report() {
      await reportName();
      showToast(t('community.moderation.reported'));
    },
    async delete() {
      await deleteGroup(group.id);
      openGroupList();
    },
  } satisfies Partial<Record<GroupAction, () => Promise<void>>>;

  return (
    <SignedInScreen title={t('groups.settings.title')}>
      <OldCopyBanner result={result} />
      {group.is_organiser ? (
        <>
          <OrganiserRows group={group} streetList={streetList} />
          <PublicPageSection group={group} />
        </>
      ) : (
        <MemberRows group={group} />
      )}
      <RowGroup>
        {(group.is_organiser ? ORGANISER_ACTIONS : MEMBER_ACTIONS).map(
          action => (
            <LinkRow
              key={action}
              icon={ACTION_ICONS[action]}
              title={t(`groups.${action}.open`)}
              isDestructive={action === 'leave' || action === 'delete'}
              onPress={() => setOpenAction(action)}
            />
          ),
        )}
      </RowGroup>
      {openAction === 'leave' && (
        <LeaveGroupSheet group={group} onClose={closeSheet} />
      )}
      {openAction !== null && openAction !== 'leave' && (
        <ConfirmSheet
          isDestructive={openAction === 'delete'}
          title={t(`groups.${openAction}.title`)}
          message={t(`groups.${openAction}.message`)}
          confirmLabel={t(`groups.${openAction}.confirm`)}
          onConfirm={confirmations[openAction]}
          onClose={closeSheet}
        />
      )}
    </SignedInScreen>
  );
}
