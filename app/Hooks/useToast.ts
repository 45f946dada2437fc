import { useViewStore } from '@Contexts/StoreProvider';
import { setToast } from '@Store/Actions/toastActions';
import type { ToastRequest } from '@Store/viewStore';

/** Returns `showToast`. */
export function useToast(): (request: ToastRequest) => void {
  const viewStore = useViewStore();
  return (request) => setToast(viewStore, request);
}
