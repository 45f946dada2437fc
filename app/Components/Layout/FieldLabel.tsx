import type { PropsWithChildren, ReactNode } from 'react';

import { AppText } from '../AppText';

export function FieldLabel({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText variant="caption" tone="mutedText">
      {children}
    </AppText>
  );
}
