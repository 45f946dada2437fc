import type { IsoDate, Task, TaskTemplate } from '@Types/Records';
import type { ChangeContext, TaskInput } from '@Types/Schedule';

type TaskChanges = Partial<Omit<Task, 'id' | 'createdAt' | 'updatedAt' | 'doneAt'>>;

/** Returns only the template fields of `source`. */
export function extractTemplate(source: TaskTemplate): TaskTemplate {
  const { title, startMin, durationMin, colorHex, iconKey, notes } = source;
  return { title, startMin, durationMin, colorHex, iconKey, notes };
}

/** Returns a new task that is not done and has no series or source ids. */
export function createTaskRecord(
  template: TaskTemplate,
  date: IsoDate,
  context: ChangeContext,
): Task {
  return {
    id: context.generateId(),
    ...extractTemplate(template),
    date,
    done: false,
    createdAt: context.timestamp,
    updatedAt: context.timestamp,
  };
}

/** Applies `changes` and maintains `doneAt` and `updatedAt`. */
export function updateTaskRecord(task: Task, changes: TaskChanges, context: ChangeContext): Task {
  const isDone = changes.done ?? task.done;
  return {
    ...task,
    ...changes,
    doneAt: isDone ? (task.doneAt ?? context.timestamp) : undefined,
    updatedAt: context.timestamp,
  };
}

/** Returns `storedTask` with the values of `input`, or a new task if there is none. */
export function applyTaskInput(
  storedTask: Task | undefined,
  input: TaskInput,
  context: ChangeContext,
): Task {
  const task = storedTask ?? createTaskRecord(input, input.date, context);
  const changes = { ...extractTemplate(input), date: input.date, done: input.done };
  return updateTaskRecord(task, changes, context);
}

/** Replaces the record that has the id of `record`, or appends `record`. */
export function upsertRecord<Item extends { id: string }>(
  records: readonly Item[],
  record: Item,
): Item[] {
  const index = records.findIndex(({ id }) => id === record.id);
  const nextRecords = records.slice();
  nextRecords[index === -1 ? records.length : index] = record;
  return nextRecords;
}
