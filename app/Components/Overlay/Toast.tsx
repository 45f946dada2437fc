import { type ReactNode, useEffect, useRef } from 'react';
import FlashMessage from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';

import { usePlannerState, useViewStore } from '@Contexts/StoreProvider';
import { useAnnouncement } from '@Hooks/useAnnouncement';
import { clearToast } from '@Store/Actions/toastActions';
import type { ToastRequest } from '@Store/viewStore';

import { ToastCard } from './ToastCard';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

/** Shows one toast, and removes it from the store when it has hidden. */
export function Toast({
  id,
  message,
  description,
  undoSnapshot,
}: ToastRequest & { id: number }): ReactNode {
  const viewStore = useViewStore();
  const flashMessage = useRef<FlashMessage>(null);
  const isMotionReduced = useReducedMotion();
  const isUndoExpired = usePlannerState(
    (state) => Boolean(undoSnapshot) && state.undoSnapshot !== undoSnapshot,
  );
  useAnnouncement(description ? `${message}. ${description}` : message);

  useEffect(() => {
    if (isUndoExpired) clearToast(viewStore, id);
    else flashMessage.current?.showMessage({ message });
  }, [isUndoExpired, viewStore, id, message]);

  return (
    <FlashMessage
      ref={flashMessage}
      position="top"
      canRegisterAsDefault={false}
      animated={!isMotionReduced}
      duration={undoSnapshot || description ? LONG_DURATION_MS : SHORT_DURATION_MS}
      MessageComponent={ToastCard}
      onHide={() => clearToast(viewStore, id)}
    />
  );
}
