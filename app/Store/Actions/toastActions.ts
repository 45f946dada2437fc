import type { ToastRequest, ViewStore } from '../viewStore';

export const SAVE_FAILED_TOAST: ToastRequest = {
  kind: 'error',
  message: 'Could not save',
  description: 'Nothing was changed. Free up some space and try again.',
};

/** Replaces the visible toast. */
export function setToast(store: ViewStore, request: ToastRequest): void {
  store.setState(({ toast }) => ({ toast: { ...request, id: (toast?.id ?? 0) + 1 } }));
}

/** Has no effect if another toast has replaced the one with `toastId`. */
export function clearToast(store: ViewStore, toastId: number): void {
  if (store.getState().toast?.id === toastId) store.setState({ toast: null });
}

/** Makes `hostId` the topmost host. Returns the function that unregisters it. */
export function registerToastHost(store: ViewStore, hostId: string): () => void {
  store.setState(({ toastHostIds }) => ({ toastHostIds: [...toastHostIds, hostId] }));
  return () => {
    store.setState(({ toastHostIds }) => ({
      toastHostIds: toastHostIds.filter((id) => id !== hostId),
    }));
  };
}
