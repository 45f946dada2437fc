import type { PropsWithChildren, ReactNode } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import { hasNewerSchema } from '@Store/Persistence/loadData';

import { ScreenBackground } from './Layout/ScreenBackground';
import { ScreenBody } from './Layout/ScreenBody';
import { StatusView } from './StatusView';

/** Does not mount `children` on data from a newer version, so that nothing can overwrite it. */
export function SchemaVersionGuard({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  if (!hasNewerSchema(storage)) return children;

  return (
    <ScreenBackground>
      <ScreenBody>
        <StatusView
          icon="time-outline"
          badgeIcon="arrow-up"
          title="Update Dayring"
          message="Your plans were saved by a newer version. They are safe, and will open once you update the app from the store."
        />
      </ScreenBody>
    </ScreenBackground>
  );
}
