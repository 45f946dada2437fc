import { useDialogs } from '@Contexts/DialogContext';

/** Returns `confirmDiscard`, which resolves to whether the user discarded the unsaved changes. */
export function useDiscardPrompt(): () => Promise<boolean> {
  const { confirmAction } = useDialogs();
  return () =>
    confirmAction({
      title: 'Discard changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}
