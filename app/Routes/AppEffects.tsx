import { useClockSync } from './Hooks/useClockSync';
import { useEntitlementSync } from './Hooks/useEntitlementSync';
import { useInvalidRecordNotice } from './Hooks/useInvalidRecordNotice';
import { useLocaleSync } from './Hooks/useLocaleSync';
import { useReminderSync } from './Hooks/useReminderSync';

/** Runs the effects that are independent of the current route. */
export function AppEffects(): null {
  useClockSync();
  useLocaleSync();
  useEntitlementSync();
  useReminderSync();
  useInvalidRecordNotice();
  return null;
}
