import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { createPlannerStore, type PlannerState, type PlannerStore } from '@Store/plannerStore';
import { createViewStore, type ViewState, type ViewStore } from '@Store/viewStore';
import { convertToWallClock } from '@Utils/dates';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface Stores {
  plannerStore: PlannerStore;
  viewStore: ViewStore;
}

const StoreContext = createContext<Stores | null>(null);

/** Loads the stored data during the first render, so the first frame already has the theme. */
export function StoreProvider({ children }: PropsWithChildren): ReactNode {
  const { storage, system } = useServices();
  const [stores] = useState<Stores>(() => ({
    plannerStore: createPlannerStore(storage, system),
    viewStore: createViewStore(
      convertToWallClock(new Date()),
      system.getLocaleSettings().firstWeekday,
    ),
  }));
  return <StoreContext value={stores}>{children}</StoreContext>;
}

export function usePlannerStore(): PlannerStore {
  return useRequiredContext(StoreContext, 'StoreContext').plannerStore;
}

export function useViewStore(): ViewStore {
  return useRequiredContext(StoreContext, 'StoreContext').viewStore;
}

export function usePlannerState<Value>(selector: (state: PlannerState) => Value): Value {
  return useStore(usePlannerStore(), selector);
}

export function useViewState<Value>(selector: (state: ViewState) => Value): Value {
  return useStore(useViewStore(), selector);
}
