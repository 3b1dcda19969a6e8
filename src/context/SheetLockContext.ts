import { createContext, useContext, useLayoutEffect } from 'react';

export const SheetLockContext = createContext<(isLocked: boolean) => void>(
  () => {},
);

/** While `isLocked`, the enclosing `BottomSheet` cannot be dismissed. */
export function useSheetLock(isLocked: boolean): void {
  const setIsLocked = useContext(SheetLockContext);

  useLayoutEffect(() => {
    if (isLocked) {
      setIsLocked(true);
      return () => setIsLocked(false);
    }
  }, [isLocked, setIsLocked]);
}
