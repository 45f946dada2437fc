import { type PropsWithChildren, type ReactNode, useEffect, useId } from 'react';

import { useViewState, useViewStore } from '@Contexts/StoreProvider';
import { registerToastHost } from '@Store/Actions/toastActions';

import { DialogHost } from './DialogHost';
import { Toast } from './Toast';

/** Hosts dialogs and toasts. Each modal route has its own, because on iOS it covers the root's. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const hostId = useId();
  const viewStore = useViewStore();
  const toast = useViewState((state) =>
    state.toastHostIds.at(-1) === hostId ? state.toast : null,
  );

  useEffect(() => registerToastHost(viewStore, hostId), [viewStore, hostId]);

  return (
    <>
      <DialogHost>{children}</DialogHost>
      {toast && <Toast key={toast.id} {...toast} />}
    </>
  );
}
