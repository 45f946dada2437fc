import type { Plan, Task } from '@Types/Records';
import type { ChangeContext } from '@Types/Schedule';

import { createTaskRecord, updateTaskRecord } from '../taskRecords';
import type { ImportCandidate } from './importPreview';

/** The fields that follow the calendar event. The user's edits to any other field are kept. */
function getEventFields({ eventId, calendarId, date, template }: ImportCandidate): Partial<Task> {
  return {
    date,
    startMin: template.startMin,
    durationMin: template.durationMin,
    sourceEventId: eventId,
    sourceCalendarId: calendarId,
    sourceDate: date,
    sourceStartMin: template.startMin,
    sourceDurationMin: template.durationMin,
  };
}

/** Adds a task for each `new` candidate, and updates the task of each `changed` one. */
export function applyImportCandidates(
  plan: Plan,
  candidates: readonly ImportCandidate[],
  context: ChangeContext,
): Plan {
  const updatesByTaskId = new Map<string, Partial<Task>>();
  const newTasks: Task[] = [];
  for (const candidate of candidates) {
    if (candidate.status === 'changed') {
      updatesByTaskId.set(candidate.taskId, getEventFields(candidate));
    }
    if (candidate.status === 'new') {
      newTasks.push({
        ...createTaskRecord(candidate.template, candidate.date, context),
        ...getEventFields(candidate),
      });
    }
  }

  const existingTasks = plan.tasks.map((task) => {
    const changes = updatesByTaskId.get(task.id);
    return changes ? updateTaskRecord(task, changes, context) : task;
  });
  return { tasks: existingTasks.concat(newTasks), series: plan.series };
}
