import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CommunityRoute, ReportReason } from '../../api/generated';
import { isNamedWalker, type NamedWalker } from '../../community/namedWalker';
import { useModeration } from '../../hooks/useModeration';
import { BottomSheet } from '../common/BottomSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Divider } from '../common/Divider';
import { LinkRow } from '../common/LinkRow';
import { ReportSheet } from './ReportSheet';

const ROUTE_REASONS: ReportReason[] = ['reveals_home', 'not_a_walk', 'other'];
const WALKER_REASONS: ReportReason[] = [
  'offensive_name',
  'not_a_walk',
  'other',
];

export type ModerationRequest =
  | { kind: 'walkerMenu' | 'reportWalker' | 'blockWalker'; walker: NamedWalker }
  | { kind: 'reportRoute' | 'hideRoute'; route: CommunityRoute };

interface ModerationSheetProps {
  request: ModerationRequest;
  /** Receives the next step, or null to close the sheet. */
  onChange(request: ModerationRequest | null): void;
}

export function ModerationSheet({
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
      return (
        <BottomSheet title={request.walker.display_name} onClose={closeSheet}>
          <View>
            <LinkRow
              icon="message-alert-outline"
              title={t('community.moderation.reportWalker')}
              onPress={() => onChange({ ...request, kind: 'reportWalker' })}
            />
            <Divider />
            <LinkRow
              isDestructive
              icon="account-cancel-outline"
              title={t('community.moderation.blockWalker')}
              onPress={() => onChange({ ...request, kind: 'blockWalker' })}
            />
          </View>
        </BottomSheet>
      );
    case 'reportWalker':
      return (
        <ReportSheet
          title={t('community.moderation.reportWalker')}
          target={{ walker_handle: request.walker.walker_handle }}
          reasons={WALKER_REASONS}
          onClose={closeSheet}
        />
      );
    case 'reportRoute':
      return (
        <ReportSheet
          title={t('community.moderation.reportRoute')}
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
        <ConfirmSheet
          isDestructive
          title={t('community.moderation.blockTitle', {
            name: request.walker.display_name,
          })}
          message={t('community.moderation.blockMessage')}
          confirmLabel={t('community.moderation.blockConfirm')}
          onConfirm={() => blockWalker(request.walker)}
          onClose={closeSheet}
        />
      );
    case 'hideRoute':
      return (
        <ConfirmSheet
          title={t('community.moderation.hideTitle')}
          message={t('community.moderation.hideMessage')}
          confirmLabel={t('community.moderation.hideConfirm')}
          onConfirm={() => hideRoute(request.route.route_id)}
          onClose={closeSheet}
        />
      );
  }
}
