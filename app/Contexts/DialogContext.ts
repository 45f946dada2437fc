import { createContext } from 'react';

import type { Dialogs } from '@Types/Dialogs';

import { useRequiredContext } from './useRequiredContext';

export const DialogContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogContext, 'DialogContext');
}
