import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../api/generated';
import { useRuntime } from '../../context/RuntimeContext';
import { useGroupCommands } from '../../groups/useGroupCommands';
import { useAction } from '../../hooks/useAction';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';
import { SEND_ICONS } from '../common/sendIcons';
import { SwitchRow } from '../common/SwitchRow';

export function PublicPageSection({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { links, platform } = useRuntime().services;
  const { setPublicPage } = useGroupCommands(group.id);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const pageAction = useAction(setPublicPage);
  const openAction = useAction(links.openUrl);
  const shareAction = useAction(links.shareText);
  const page = group.public_page;

  return (
    <>
      <RowGroup title={t('groups.publicPage.title')}>
        <SwitchRow
          icon="projector-screen-outline"
          title={t('groups.publicPage.enable')}
          subtitle={t('groups.publicPage.enableSubtitle')}
          value={page !== null || pageAction.isPending}
          onChange={isOn =>
            isOn
              ? pageAction.runAction({ show_join_code: false })
              : setIsConfirmingRemoval(true)
          }
        />
        {page && [
          <SwitchRow
            key="invitation"
            icon="qrcode"
            title={t('groups.publicPage.invitation')}
            subtitle={t('groups.publicPage.invitationSubtitle')}
            value={page.show_join_code}
            onChange={show_join_code =>
              pageAction.runAction({ show_join_code })
            }
          />,
          <LinkRow
            key="open"
            icon="open-in-new"
            title={t('groups.publicPage.open')}
            onPress={() => openAction.runAction(page.url)}
          />,
          <LinkRow
            key="share"
            icon={SEND_ICONS[platform]}
            title={t('groups.publicPage.share')}
            onPress={() => shareAction.runAction(page.url)}
          />,
        ]}
      </RowGroup>
      {isConfirmingRemoval && (
        <ConfirmSheet
          title={t('groups.publicPage.disableTitle')}
          message={t('groups.publicPage.disableMessage')}
          confirmLabel={t('groups.publicPage.disableConfirm')}
          onConfirm={() => setPublicPage(null)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
