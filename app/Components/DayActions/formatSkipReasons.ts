import type { ShiftSkipReason } from '@Domain/dayChanges';
import { formatCount } from '@Utils/text';

const REASON_FORMATTERS: Record<ShiftSkipReason, (count: number) => string> = {
  done: (count) => formatCount(count, 'done task'),
  imported: (count) => formatCount(count, 'imported event'),
  midnight: (count) => `${formatCount(count, 'task')} that would cross midnight`,
  continuation: (count) => `${formatCount(count, 'task')} from yesterday`,
  readOnly: (count) => formatCount(count, 'repeating task'),
};

/** "Not moved: 1 done task, 2 imported events", or `undefined` if `reasons` is empty. */
export function formatSkipReasons(reasons: readonly ShiftSkipReason[]): string | undefined {
  if (reasons.length === 0) return undefined;
  const descriptions = [...new Set(reasons)].map((reason) =>
    REASON_FORMATTERS[reason](reasons.filter((candidate) => candidate === reason).length),
  );
  return `Not moved: ${descriptions.join(', ')}`;
}
