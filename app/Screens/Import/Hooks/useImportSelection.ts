import { useState } from 'react';

import { usePlannerStore } from '@Contexts/StoreProvider';
import type { ImportCandidate } from '@Domain/Import/importPreview';
import { useResultHandler } from '@Hooks/useResultHandler';
import { useRootNavigation } from '@Hooks/useRootNavigation';
import { importEvents } from '@Store/Actions/importActions';
import { formatCount } from '@Utils/text';

export interface ImportSelection {
  checkedCandidates: readonly ImportCandidate[];
  setChecked: (candidates: readonly ImportCandidate[], isChecked: boolean) => void;
  importChecked: () => void;
}

/** New events start checked, and changed events start unchecked. */
export function useImportSelection(candidates: readonly ImportCandidate[]): ImportSelection {
  const store = usePlannerStore();
  const navigation = useRootNavigation();
  const handleResult = useResultHandler();
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});
  const checkedCandidates = candidates.filter(
    ({ key, status }) => status !== 'imported' && (overrides[key] ?? status === 'new'),
  );

  function setChecked(changedCandidates: readonly ImportCandidate[], isChecked: boolean): void {
    setOverrides({
      ...overrides,
      ...Object.fromEntries(changedCandidates.map(({ key }) => [key, isChecked])),
    });
  }

  function importChecked(): void {
    const { result, importedCount } = importEvents(store, checkedCandidates);
    if (importedCount < checkedCandidates.length) {
      // The screen stays open, where importing the remaining events leads to the Paywall.
      const message = `Imported ${importedCount} of ${checkedCandidates.length} — upgrade for more`;
      handleResult(result, { undoToast: { kind: 'info', message } });
    } else if (
      handleResult(result, {
        undoToast: { message: `Imported ${formatCount(importedCount, 'event')}` },
      })
    ) {
      navigation.goBack();
    }
  }

  return { checkedCandidates, setChecked, importChecked };
}
