import type { ReactNode } from 'react';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { ScreenFooter } from '@Components/Layout/ScreenFooter';
import { FREE_TASK_LIMIT } from '@Constants/Limits';
import { usePlannerState } from '@Contexts/StoreProvider';
import { selectRemainingTaskCount } from '@Store/selectors';

/** With four tasks left, the one being created is the 12th. */
const MAX_NOTICE_REMAINING_COUNT = 4;

interface SaveFooterProps {
  color: string;
  isNewTask: boolean;
  onSave: () => void;
}

export function SaveFooter({ color, isNewTask, onSave }: SaveFooterProps): ReactNode {
  const remainingCount = usePlannerState(selectRemainingTaskCount);
  return (
    <ScreenFooter>
      {isNewTask && remainingCount <= MAX_NOTICE_REMAINING_COUNT && (
        <AppText variant="caption" tone="mutedText" isCentered>
          {remainingCount} of {FREE_TASK_LIMIT} free tasks left
        </AppText>
      )}
      <Button label="Save" color={color} onPress={onSave} />
    </ScreenFooter>
  );
}
