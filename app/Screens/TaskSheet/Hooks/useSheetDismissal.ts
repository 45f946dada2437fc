import type BottomSheet from '@gorhom/bottom-sheet';
import { usePreventRemove } from '@react-navigation/native';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useDiscardPrompt } from '@Hooks/useDiscardPrompt';
import { useRootNavigation } from '@Hooks/useRootNavigation';

interface SheetDismissal {
  /** Closes without a prompt. */
  closeSheet: () => void;
  /** Prompts first if there are unsaved changes. */
  requestClose: () => Promise<void>;
  /** The sheet's `onClose`, which also fires when the user swipes it down. */
  handleSheetClosed: () => Promise<void>;
}

/** Removes the route only after the sheet has animated out. */
export function useSheetDismissal(
  sheet: RefObject<BottomSheet | null>,
  hasUnsavedChanges: boolean,
): SheetDismissal {
  const navigation = useRootNavigation();
  const confirmDiscard = useDiscardPrompt();
  const isCloseApproved = useRef(false);
  const [isClosed, setIsClosed] = useState(false);

  function closeSheet(): void {
    isCloseApproved.current = true;
    Keyboard.dismiss();
    sheet.current?.forceClose();
  }

  async function requestClose(): Promise<void> {
    if (isCloseApproved.current || !hasUnsavedChanges || (await confirmDiscard())) closeSheet();
  }

  async function handleSheetClosed(): Promise<void> {
    if (isCloseApproved.current || !hasUnsavedChanges) return setIsClosed(true);
    sheet.current?.expand();
    await requestClose();
  }

  usePreventRemove(!isClosed, () => void requestClose());

  useEffect(() => {
    if (isClosed) navigation.goBack();
  }, [isClosed, navigation]);

  return { closeSheet, requestClose, handleSheetClosed };
}
