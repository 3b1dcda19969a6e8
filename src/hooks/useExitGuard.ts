import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useCloseScreen } from './useCloseScreen';

export interface BlockedExit {
  confirmExit(): void;
  cancelExit(): void;
}

interface ExitGuard {
  /** Non-null after an attempt to leave with unsaved changes. */
  blockedExit: BlockedExit | null;
  /** Leaves without asking, as after a save. */
  exitScreen(): void;
}

/** Holds the screen while it has unsaved changes, unless `saveChanges` resolves with true. */
export function useExitGuard(
  hasUnsavedChanges: boolean,
  saveChanges?: () => Promise<boolean>,
): ExitGuard {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isExitAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    if (isExitAllowedRef.current || (await saveChanges?.())) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return {
    blockedExit: blockedAction && {
      confirmExit: () => navigation.dispatch(blockedAction),
      cancelExit: () => setBlockedAction(null),
    },
    exitScreen() {
      isExitAllowedRef.current = true;
      closeScreen();
    },
  };
}
