import { getTaskInput } from '@Domain/planChanges';
import { createSeries, createTask, createTaskInput } from '@Test/factories';
import { createProStore, getFirstTask, listStartTimes, type TestStore } from '@Test/testStore';
import type { RecurrenceSeries } from '@Types/Records';
import type { EditScope, TaskInput } from '@Types/Schedule';

import { addTask, deleteTask, setTaskDone, updateTask } from './taskActions';

let store: TestStore;

function storeSeries(overrides: Partial<RecurrenceSeries>) {
  store = createProStore({ series: [createSeries(overrides)] });
}

function editOccurrence(date: string, scope: EditScope, changes: Partial<TaskInput>) {
  const task = getFirstTask(store, date);
  updateTask(store, {
    task,
    scope,
    input: { ...getTaskInput(store.getState().series, task), ...changes },
  });
}

function listJanuaryStartTimes() {
  return listStartTimes(store, '2027-01-01', '2027-01-31');
}

beforeEach(() => storeSeries({ rule: 'weekly', weekdays: [1] }));

describe('editing one occurrence', () => {
  it('moves it to another date without leaving a copy', () => {
    storeSeries({ rule: 'weekly', weekdays: [3] });

    editOccurrence('2027-01-13', 'single', { date: '2027-01-12' });

    expect(listStartTimes(store, '2027-01-11', '2027-01-17')).toEqual(['01-12 9:00']);
  });

  it('counts a done occurrence once', () => {
    storeSeries({ rule: 'daily' });

    setTaskDone(store, getFirstTask(store, '2027-01-11'), true);

    expect(listStartTimes(store, '2027-01-11', '2027-01-11')).toHaveLength(1);
  });

  it('leaves the occurrence after a done one incomplete', () => {
    storeSeries({ rule: 'daily' });

    setTaskDone(store, getFirstTask(store, '2027-01-11'), true);

    expect(getFirstTask(store, '2027-01-12').done).toBe(false);
  });
});

describe('editing all future occurrences', () => {
  it('leaves earlier occurrences unchanged', () => {
    editOccurrence('2027-01-18', 'future', { startMin: 600 });

    expect(listJanuaryStartTimes()).toEqual([
      '01-04 9:00',
      '01-11 9:00',
      '01-18 10:00',
      '01-25 10:00',
    ]);
  });

  it('replaces the later parts of an earlier split', () => {
    editOccurrence('2027-01-18', 'future', { startMin: 600 });

    editOccurrence('2027-01-11', 'future', { startMin: 660 });

    expect(listJanuaryStartTimes()).toEqual([
      '01-04 9:00',
      '01-11 11:00',
      '01-18 11:00',
      '01-25 11:00',
    ]);
  });

  it('preserves done, edited and deleted occurrences', () => {
    setTaskDone(store, getFirstTask(store, '2027-01-11'), true);
    editOccurrence('2027-01-18', 'single', { startMin: 420 });
    deleteTask(store, getFirstTask(store, '2027-01-25'), 'single');

    editOccurrence('2027-01-04', 'future', { startMin: 600 });

    expect(listJanuaryStartTimes()).toEqual(['01-04 10:00', '01-11 9:00', '01-18 7:00']);
  });

  it('changes an occurrence whose done state was toggled twice', () => {
    setTaskDone(store, getFirstTask(store, '2027-01-25'), true);
    setTaskDone(store, getFirstTask(store, '2027-01-25'), false);

    editOccurrence('2027-01-18', 'future', { startMin: 600 });

    expect(listJanuaryStartTimes().slice(2)).toEqual(['01-18 10:00', '01-25 10:00']);
  });

  it('changes the opened occurrence even if it is stored and done', () => {
    setTaskDone(store, getFirstTask(store, '2027-01-18'), true);

    editOccurrence('2027-01-18', 'future', { startMin: 600 });

    expect(getFirstTask(store, '2027-01-18')).toMatchObject({ startMin: 600, done: true });
  });

  it('keeps dayOfMonth when a monthly series splits in February', () => {
    storeSeries({ rule: 'monthly', startDate: '2027-01-31' });

    editOccurrence('2027-02-28', 'future', { startMin: 600 });

    expect(listStartTimes(store, '2027-02-01', '2027-03-31')).toEqual([
      '02-28 10:00',
      '03-31 10:00',
    ]);
  });

  it.each(['10', '20'])('moves a monthly series from day 15 to day %s', (day) => {
    storeSeries({ rule: 'monthly', startDate: '2027-01-15' });

    editOccurrence('2027-02-15', 'future', { date: `2027-02-${day}` });

    expect(listStartTimes(store, '2027-01-01', '2027-03-31')).toEqual([
      '01-15 9:00',
      `02-${day} 9:00`,
      `03-${day} 9:00`,
    ]);
  });

  it.each([false, true])(
    'moves one weekday of a weekly series and keeps the others (done: %s)',
    (done) => {
      storeSeries({ rule: 'weekly', weekdays: [1, 3] });

      editOccurrence('2027-01-18', 'future', { date: '2027-01-21', done });

      expect(listJanuaryStartTimes().slice(4)).toEqual([
        '01-20 9:00',
        '01-21 9:00',
        '01-27 9:00',
        '01-28 9:00',
      ]);
    },
  );

  it('moves the original weekday of an occurrence that was moved before', () => {
    editOccurrence('2027-01-18', 'single', { date: '2027-01-19' });

    editOccurrence('2027-01-19', 'future', { date: '2027-01-21' });

    expect(listJanuaryStartTimes().slice(2)).toEqual(['01-21 9:00', '01-28 9:00']);
  });

  it('moves the weekday a second time', () => {
    editOccurrence('2027-01-18', 'future', { date: '2027-01-17' });

    editOccurrence('2027-01-17', 'future', { date: '2027-01-19' });

    expect(listJanuaryStartTimes().slice(2)).toEqual(['01-19 9:00', '01-26 9:00']);
  });

  it('does not duplicate a moved occurrence when the pattern changes to its weekday', () => {
    editOccurrence('2027-01-18', 'single', { date: '2027-01-19' });

    editOccurrence('2027-01-19', 'future', { recurrence: { rule: 'weekly', weekdays: [2] } });

    expect(listJanuaryStartTimes().slice(2)).toEqual(['01-19 9:00', '01-26 9:00']);
  });

  it('keeps the occurrences that a move within the week passes', () => {
    storeSeries({ rule: 'weekdays' });

    editOccurrence('2027-01-21', 'future', { date: '2027-01-23' });

    expect(listStartTimes(store, '2027-01-21', '2027-01-24')).toEqual(['01-22 9:00', '01-23 9:00']);
  });

  it('resumes the series on a date that is a week or more later', () => {
    editOccurrence('2027-01-11', 'future', { date: '2027-01-25' });

    expect(listJanuaryStartTimes()).toEqual(['01-04 9:00', '01-25 9:00']);
  });

  it('starts the series earlier when its first occurrence moves earlier', () => {
    storeSeries({ rule: 'daily', startDate: '2027-01-31' });

    editOccurrence('2027-01-31', 'future', { date: '2027-01-29' });

    expect(listJanuaryStartTimes()).toEqual(['01-29 9:00', '01-30 9:00', '01-31 9:00']);
  });

  it('does not propagate an earlier change to the opened occurrence', () => {
    editOccurrence('2027-01-18', 'single', { title: 'Exam' });

    editOccurrence('2027-01-18', 'future', { startMin: 600 });

    expect(getFirstTask(store, '2027-01-25')).toMatchObject({ title: 'Stand-up', startMin: 600 });
  });

  it('ends the series at the occurrence when the recurrence is removed', () => {
    editOccurrence('2027-01-11', 'future', { recurrence: null });

    expect(listJanuaryStartTimes()).toEqual(['01-04 9:00', '01-11 9:00']);
  });
});

describe('deleting all future occurrences', () => {
  it('removes the later parts of a split series', () => {
    editOccurrence('2027-01-18', 'future', { startMin: 600 });

    deleteTask(store, getFirstTask(store, '2027-01-11'), 'future');

    expect(listJanuaryStartTimes()).toEqual(['01-04 9:00']);
  });

  it('keeps only the done ones of the later stored occurrences', () => {
    editOccurrence('2027-01-11', 'single', { startMin: 420 });
    setTaskDone(store, getFirstTask(store, '2027-01-18'), true);

    deleteTask(store, getFirstTask(store, '2027-01-04'), 'future');

    expect(listJanuaryStartTimes()).toEqual(['01-18 9:00']);
  });
});

describe('creating a series', () => {
  it('keeps a plain task stored as the first occurrence', () => {
    store = createProStore({ tasks: [createTask({ id: 'plain', date: '2027-01-30' })] });

    editOccurrence('2027-01-30', 'single', { recurrence: { rule: 'daily', weekdays: [] } });

    expect(listJanuaryStartTimes()).toEqual(['01-30 9:00', '01-31 9:00']);
    expect(getFirstTask(store, '2027-01-30').id).toBe('plain');
  });

  it('reports the first matching date when the rule skips the start date', () => {
    const input = createTaskInput({
      date: '2027-01-09',
      recurrence: { rule: 'weekdays', weekdays: [] },
    });

    expect(addTask(store, input).savedTask.date).toBe('2027-01-11');
  });
});
