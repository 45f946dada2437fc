import type BottomSheet from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { usePlannerState, usePlannerStore } from '@Contexts/StoreProvider';
import { useInteractionLock } from '@Hooks/useInteractionLock';
import { useTaskCommands } from '@Hooks/useTaskCommands';
import { discardUndoSnapshot } from '@Store/Actions/taskActions';
import { selectIsPro } from '@Store/selectors';
import type { RootScreenProps } from '@Types/Navigation';

import { ReadOnlyOccurrence } from './Components/ReadOnlyOccurrence';
import { SheetFrame } from './Components/SheetFrame';
import { SheetHeader } from './Components/SheetHeader';
import { TaskForm } from './Components/TaskForm';
import { useSheetDismissal } from './Hooks/useSheetDismissal';
import { useTaskForm } from './Hooks/useTaskForm';

export function TaskSheetScreen({ route: { params } }: RootScreenProps<'TaskSheet'>): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const titleInput = useRef<TextInput>(null);
  const store = usePlannerStore();
  const isPro = usePlannerState(selectIsPro);
  const { requestDelete } = useTaskCommands();
  const { fieldProps, hasUnsavedChanges, submitForm } = useTaskForm(params);
  const { closeSheet, requestClose, handleSheetClosed } = useSheetDismissal(
    sheet,
    hasUnsavedChanges,
  );
  useInteractionLock();
  const task = params.mode === 'edit' ? params.task : undefined;

  // An undo could remove the record that the sheet is editing.
  useEffect(() => discardUndoSnapshot(store), [store]);

  function focusEmptyTitle(): void {
    if (!task && !hasUnsavedChanges) titleInput.current?.focus();
  }

  async function closeOnSuccess(operation: Promise<boolean>): Promise<void> {
    if (await operation) closeSheet();
  }

  return (
    <SheetFrame
      ref={sheet}
      onOpened={focusEmptyTitle}
      onClosed={handleSheetClosed}
      onRequestClose={requestClose}
    >
      <SheetHeader
        title={task ? 'Edit task' : 'New task'}
        onCancel={requestClose}
        onDelete={task && (() => closeOnSuccess(requestDelete(task)))}
      />
      {task?.isVirtual && !isPro ? (
        <ReadOnlyOccurrence task={task} />
      ) : (
        <TaskForm
          fieldProps={fieldProps}
          isNewTask={!task}
          titleInput={titleInput}
          onSave={(onInvalid) => closeOnSuccess(submitForm(onInvalid))}
        />
      )}
    </SheetFrame>
  );
}
