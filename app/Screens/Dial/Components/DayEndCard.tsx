import type { ReactNode } from 'react';

import { ListRow } from '@Components/Controls/ListRow';
import { IconTile } from '@Components/IconTile';
import { Card } from '@Components/Layout/Card';
import { TASK_COLORS } from '@Constants/Colors';
import { useTaskNavigation } from '@Hooks/useTaskNavigation';

/** Replaces the cards once every task of today is done or over. */
export function DayEndCard({ incompleteCount }: { incompleteCount: number }): ReactNode {
  const { openDayList } = useTaskNavigation();
  return (
    <Card>
      {incompleteCount === 0 ? (
        <ListRow
          label="All done for today"
          value="See list"
          leading={<IconTile name="checkmark-done" color={TASK_COLORS.Green} />}
          onPress={openDayList}
        />
      ) : (
        <ListRow
          label="Nothing else today"
          value={`${incompleteCount} unfinished`}
          leading={<IconTile name="moon" color={TASK_COLORS.Slate} />}
          onPress={openDayList}
        />
      )}
    </Card>
  );
}
