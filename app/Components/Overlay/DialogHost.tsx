import { Fragment, type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DialogContext } from '@Contexts/DialogContext';
import { useServices } from '@Contexts/ServicesContext';
import { useInteractionLock } from '@Hooks/useInteractionLock';
import type { DialogResultProps, Dialogs } from '@Types/Dialogs';

import { ChoiceDialog } from './ChoiceDialog';
import { Dialog } from './Dialog';
import { InputBlocker } from './InputBlocker';
import { RadioDialog } from './RadioDialog';

/**
 * Provides `useDialogs` and shows one dialog at a time above `children`. A dialog is a plain view,
 * because iOS drops a native modal that is presented while another one is being dismissed.
 */
export function DialogHost({ children }: PropsWithChildren): ReactNode {
  const { DateTimePicker } = useServices();
  const [activeDialog, setActiveDialog] = useState<{ key: number; element: ReactNode } | null>(
    null,
  );
  const dialogCount = useRef(0);
  useInteractionLock(activeDialog !== null);

  function openDialog<Value>(
    renderDialog: (props: DialogResultProps<Value>) => ReactNode,
  ): Promise<Value | undefined> {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      function closeDialog(value: Value | undefined): void {
        setActiveDialog(null);
        resolve(value);
      }
      dialogCount.current += 1;
      const element = renderDialog({
        onConfirm: closeDialog,
        onDismiss: () => closeDialog(undefined),
      });
      setActiveDialog({ key: dialogCount.current, element });
    });
  }

  const chooseOption: Dialogs['chooseOption'] = (request) =>
    openDialog((props) => <ChoiceDialog {...request} {...props} />);

  const dialogs: Dialogs = {
    openDialog,
    chooseOption,
    confirmAction: async ({ confirmLabel, isDestructive, ...text }) => {
      const options = [{ label: confirmLabel, value: true, isDestructive }];
      return (await chooseOption({ ...text, options })) ?? false;
    },
    selectValue: (request) => openDialog((props) => <RadioDialog {...request} {...props} />),
    showNotice: (request) =>
      openDialog<undefined>(({ onDismiss }) => (
        <Dialog cancelLabel="OK" {...request} onDismiss={onDismiss} />
      )),
    pickDate: (request) =>
      openDialog((props) => <DateTimePicker mode="date" {...request} {...props} />),
    pickTime: (request) =>
      openDialog((props) => <DateTimePicker mode="time" {...request} {...props} />),
  };

  return (
    <DialogContext value={dialogs}>
      <View aria-hidden={activeDialog !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {activeDialog && <Fragment key={activeDialog.key}>{activeDialog.element}</Fragment>}
      {/* The key remounts the blocker whenever a dialog opens or closes. */}
      <InputBlocker key={`blocker-${activeDialog?.key}`} />
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
