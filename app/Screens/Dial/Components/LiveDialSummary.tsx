import type { ComponentProps, ReactNode } from 'react';

import { DialSummary } from '@Components/Dial/DialSummary';
import { useCurrentMinute } from '@Hooks/useCurrentMinute';

/** Subscribes to the clock here, so that the minute tick does not re-render the rest of the dial. */
export function LiveDialSummary(
  props: Omit<ComponentProps<typeof DialSummary>, 'currentMinute'>,
): ReactNode {
  const currentMinute = useCurrentMinute(props.date);
  return <DialSummary {...props} currentMinute={currentMinute} />;
}
