import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { ILLUSTRATION_MINUTE, ILLUSTRATION_TASKS } from '@Constants/IllustrationTasks';
import { ILLUSTRATION_DATE, listIllustrationEntries } from '@Domain/Dial/illustration';
import type { TaskTemplate, TimeSlot } from '@Types/Records';
import type { PlannedTask } from '@Types/Schedule';

import { Dial } from './Dial';
import { DialSummary } from './DialSummary';

interface PreviewDialProps extends PropsWithChildren {
  size: number;
  /** Titles must be unique. */
  initialTasks?: readonly TaskTemplate[];
}

/** The real dial on local state. `children` are shown until the user changes a task. */
export function PreviewDial({
  size,
  initialTasks = ILLUSTRATION_TASKS,
  children,
}: PreviewDialProps): ReactNode {
  const [templates, setTemplates] = useState(initialTasks);
  const entries = listIllustrationEntries(templates);

  function changeSlot(task: PlannedTask, slot: TimeSlot): Promise<string> {
    setTemplates(
      templates.map((template) =>
        template.title === task.title ? { ...template, ...slot } : template,
      ),
    );
    return Promise.resolve(task.id);
  }

  return (
    <Dial
      size={size}
      date={ILLUSTRATION_DATE}
      entries={entries}
      handlers={{ onChangeSlot: changeSlot }}
    >
      <DialSummary
        dialSize={size}
        date={ILLUSTRATION_DATE}
        entries={entries}
        currentMinute={ILLUSTRATION_MINUTE}
      />
      {templates === initialTasks && children}
    </Dial>
  );
}
