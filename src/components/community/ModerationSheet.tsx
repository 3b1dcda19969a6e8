import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommunityRoute, ReportReason } from '../../api/generated';
import { isNamedWalker, type NamedWalker } from '../../community/namedWalker';
import { useModeration } from '../../community/useModeration';
import { BottomSheet } from '../common/BottomSheet';
import { ConfirmForm } from '../common/ConfirmForm';
import { LinkRow } from '../common/LinkRow';
import { RowList } from '../common/RowList';
import { ReportForm } from './ReportForm';

const ROUTE_REASONS: ReportReason[] = ['reveals_home', 'not_a_walk', 'other'];
const WALKER_REASONS: ReportReason[] = [
  'offensive_name',
  'not_a_walk',
  'other',
];

const MENU_ICONS = {
  reportWalker: 'message-alert-outline',
  reportRoute: 'message-alert-outline',
  blockWalker: 'account-cancel-outline',
  hideRoute: 'eye-off-outline',
} as const;

type ActionRequest =
  | { kind: 'reportWalker' | 'blockWalker'; walker: NamedWalker }
  | { kind: 'reportRoute' | 'hideRoute'; route: CommunityRoute };

export type ModerationRequest =
  | ActionRequest
  | { kind: 'walkerMenu'; walker: NamedWalker }
  | { kind: 'routeMenu'; route: CommunityRoute };

function listMenuRequests(request: ModerationRequest): ActionRequest[] {
  if ('walker' in request) {
    const { walker } = request;
    return [
      { kind: 'reportWalker', walker },
      { kind: 'blockWalker', walker },
    ];
  }
  const { route } = request;
  return [
    { kind: 'reportRoute', route },
    isNamedWalker(route)
      ? { kind: 'blockWalker', walker: route }
      : { kind: 'hideRoute', route },
  ];
}

interface ModerationSheetProps {
  request: ModerationRequest;
  /** Receives the next step, or null to close the sheet. */
  onChange(request: ModerationRequest | null): void;
}

function ModerationMenu({
  request,
  onChange,
}: ModerationSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <RowList>
      {listMenuRequests(request).map(item => (
        <LinkRow
          key={item.kind}
          icon={MENU_ICONS[item.kind]}
          title={t(`community.moderation.${item.kind}`)}
          isDestructive={item.kind === 'blockWalker'}
          onPress={() => onChange(item)}
        />
      ))}
    </RowList>
  );
}

function ModerationStep({
  request,
  onChange,
}: ModerationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { blockWalker, hideRoute } = useModeration();

  function closeSheet(): void {
    onChange(null);
  }

  switch (request.kind) {
    case 'walkerMenu':
    case 'routeMenu':
      return <ModerationMenu request={request} onChange={onChange} />;
    case 'reportWalker':
      return (
        <ReportForm
          target={{ walker_handle: request.walker.walker_handle }}
          reasons={WALKER_REASONS}
          onClose={closeSheet}
        />
      );
    case 'reportRoute':
      return (
        <ReportForm
          target={{ route_id: request.route.route_id }}
          reasons={
            isNamedWalker(request.route)
              ? ['offensive_name', ...ROUTE_REASONS]
              : ROUTE_REASONS
          }
          onClose={closeSheet}
        />
      );
    case 'blockWalker':
      return (
        <ConfirmForm
          isDestructive
          message={t('community.moderation.blockMessage')}
          confirmLabel={t('community.moderation.blockConfirm')}
          onConfirm={() => blockWalker(request.walker)}
          onClose={closeSheet}
        />
      );
    case 'hideRoute':
      return (
        <ConfirmForm
          message={t('community.moderation.hideMessage')}
          confirmLabel={t('community.moderation.hideConfirm')}
          onConfirm={() => hideRoute(request.route.route_id)}
          onClose={closeSheet}
        />
      );
  }
}

/** All steps share one sheet, because iOS presents one modal at a time. */
export function ModerationSheet({
  request,
  onChange,
}: ModerationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { display_name: name } =
    'walker' in request ? request.walker : request.route;

  return (
    <BottomSheet
      title={t(`community.moderation.titles.${request.kind}`, {
        name: name ?? t('common.anonymousWalker'),
      })}
      onClose={() => onChange(null)}
    >
      <ModerationStep request={request} onChange={onChange} />
    </BottomSheet>
  );
}
