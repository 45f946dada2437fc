import { applyImportCandidates } from '@Domain/Import/importChanges';
import type { ImportCandidate } from '@Domain/Import/importPreview';
import type { ActionResult } from '@Types/Schedule';

import { commitPlan, createChangeContext } from '../commit';
import type { PlannerStore } from '../plannerStore';
import { selectRemainingTaskCount } from '../selectors';

interface ImportOutcome {
  result: ActionResult;
  /** The number of `candidates` that were added or updated. */
  importedCount: number;
}

/** Applies every update, and adds new events in order until the free limit is reached. */
export function importEvents(
  store: PlannerStore,
  candidates: readonly ImportCandidate[],
): ImportOutcome {
  const state = store.getState();
  const acceptedCandidates = [
    ...candidates.filter(({ status }) => status === 'changed'),
    ...candidates
      .filter(({ status }) => status === 'new')
      .slice(0, selectRemainingTaskCount(state)),
  ];
  if (acceptedCandidates.length === 0) return { result: 'limitReached', importedCount: 0 };

  const plan = applyImportCandidates(state, acceptedCandidates, createChangeContext(store));
  return {
    result: commitPlan(store, plan, { isUndoable: true }),
    importedCount: acceptedCandidates.length,
  };
}
