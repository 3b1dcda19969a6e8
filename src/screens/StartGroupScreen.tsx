import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../account/useSession';
import { SignedInScreen } from '../components/account/SignedInScreen';
import { Skeleton } from '../components/common/Skeleton';
import { GroupWizard } from '../components/groups/GroupWizard';
import { useGroupDraft } from '../groups/useGroupDraft';

const SKELETON_HEIGHTS = [56, 72];

export function StartGroupScreen(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useSession().status === 'signedIn';
  const editor = useGroupDraft();

  return isSignedIn && editor ? (
    <GroupWizard editor={editor} />
  ) : (
    <SignedInScreen title={t('groups.start.title')}>
      <Skeleton heights={SKELETON_HEIGHTS} />
    </SignedInScreen>
  );
}
