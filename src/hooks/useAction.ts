import { useRef, useState } from 'react';
import { useToast } from '../context/ToastContext';
import { getErrorMessage } from '../api/getErrorMessage';

interface Action<Args extends unknown[]> {
  runAction(...args: Args): Promise<void>;
  isPending: boolean;
}

/**
 * Wraps an async event handler. A call made while one is pending is ignored.
 * A failure's message goes to `onError`, which defaults to a toast.
 */
export function useAction<Args extends unknown[]>(
  handler: (...args: Args) => unknown,
  onError?: (message: string) => void,
): Action<Args> {
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second tap that arrives before the next render.
  const isPendingRef = useRef(false);

  return {
    isPending,
    async runAction(...args) {
      if (isPendingRef.current) {
        return;
      }
      isPendingRef.current = true;
      setIsPending(true);
      try {
        await handler(...args);
      } catch (error) {
        (onError ?? showToast)(getErrorMessage(error));
      } finally {
        isPendingRef.current = false;
        setIsPending(false);
      }
    },
  };
}
