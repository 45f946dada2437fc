import { useIsFocused } from '@react-navigation/native';

import type { SaveAnimation } from '@Components/Dial/useDialEntrance';
import { useViewState, useViewStore } from '@Contexts/StoreProvider';
import { clearSavedTask } from '@Store/Actions/viewActions';

/** The Dial regains focus when the Task sheet has closed, which starts the animation. */
export function useSaveAnimation(): SaveAnimation | undefined {
  const viewStore = useViewStore();
  const taskId = useViewState((state) => state.savedTaskId);
  const isFocused = useIsFocused();
  if (taskId === null) return undefined;
  return { taskId, isPaused: !isFocused, onFinish: () => clearSavedTask(viewStore) };
}
