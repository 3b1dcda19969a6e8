import { useToast } from '../context/ToastContext';
import { getErrorMessage } from '../api/getErrorMessage';

/** For handlers whose every call must run. `useAction` ignores overlapping calls. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return error => showToast(getErrorMessage(error));
}
