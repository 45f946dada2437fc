import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDiscardPrompt } from '@Hooks/useDiscardPrompt';
import { useRootNavigation } from '@Hooks/useRootNavigation';

/** Prompts before going back with unsaved changes. `exitEditor` goes back without a prompt. */
export function useEditorExit(hasUnsavedChanges: boolean): {
  isExiting: boolean;
  exitEditor: () => void;
} {
  const navigation = useRootNavigation();
  const confirmDiscard = useDiscardPrompt();
  const [isExiting, setIsExiting] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isExiting, () => void confirmDiscard().then(setIsExiting));

  useEffect(() => {
    if (isExiting) navigation.goBack();
  }, [isExiting, navigation]);

  return { isExiting, exitEditor: () => setIsExiting(true) };
}
