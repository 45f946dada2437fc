import { useState } from 'react';

import { useToast } from '@Hooks/useToast';

/** Returns whether `operation` is running, and a function that starts it and reports a rejection. */
export function useAsyncOperation(
  operation: () => Promise<void>,
  errorMessage: string,
): [boolean, () => Promise<void>] {
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);

  async function runOperation(): Promise<void> {
    setIsBusy(true);
    await operation().catch(() => showToast({ kind: 'error', message: errorMessage }));
    setIsBusy(false);
  }

  return [isBusy, runOperation];
}
