import type { ReactElement, ReactNode } from 'react';
import type { CommunityQueryResult } from '../../community/useCommunityQuery';
import { useSession } from '../../account/useSession';
import { OldCopyBanner } from './OldCopyBanner';
import { QueryPlaceholder } from './QueryPlaceholder';
import { SignInPrompt } from './SignInPrompt';

const SKELETON_HEIGHTS = [56, 56, 56, 56];

interface QueryContentProps {
  result: CommunityQueryResult<unknown>;
  children: ReactNode;
}

/** Shows `children` when `result` has data, and otherwise the reason why it has none. */
export function QueryContent({
  result,
  children,
}: QueryContentProps): ReactElement {
  if (useSession().status !== 'signedIn') {
    return <SignInPrompt />;
  }
  if (!result.snapshot) {
    return (
      <QueryPlaceholder
        failure={result.failure}
        skeletonHeights={SKELETON_HEIGHTS}
      />
    );
  }
  return (
    <>
      <OldCopyBanner result={result} />
      {children}
    </>
  );
}
