import { createTaskInput, TOMORROW } from '@Test/factories';

import {
  createDraft,
  getDraftDuration,
  isRecurrenceChanged,
  setDraftDate,
  setDraftEnd,
  setDraftRule,
  setDraftStart,
} from './taskDraft';

const draft = createDraft(createTaskInput({ startMin: 540, durationMin: 90 }));

describe('the times of a draft', () => {
  it('keeps the duration when the start changes, also across midnight', () => {
    expect(setDraftStart(draft, 1410)).toMatchObject({
      startMin: 1410,
      endMin: 60,
      endsNextDay: true,
    });
  });

  it('reads an end of 0:00 as the end of the day', () => {
    expect(getDraftDuration(setDraftEnd(draft, 0))).toBe(900);
  });

  it('clears endsNextDay when the end moves after the start', () => {
    expect(getDraftDuration(setDraftEnd(setDraftStart(draft, 1380), 1410))).toBe(30);
  });

  it('keeps the end while the duration is invalid', () => {
    expect(setDraftStart(setDraftEnd(draft, 480), 420)).toMatchObject({
      startMin: 420,
      endMin: 480,
    });
  });

  it.each([0, 540])('represents a 24-hour task from minute %i', (startMin) => {
    expect(getDraftDuration(createDraft(createTaskInput({ startMin, durationMin: 1440 })))).toBe(
      1440,
    );
  });
});

describe('the recurrence of a draft', () => {
  const weeklyDraft = setDraftRule(draft, 'weekly');

  it('starts a weekly rule on the weekday of the date', () => {
    expect(weeklyDraft.recurrence?.weekdays).toEqual([3]);
  });

  it('moves the weekday with the date', () => {
    expect(setDraftDate(weeklyDraft, TOMORROW).recurrence?.weekdays).toEqual([4]);
  });

  it('keeps the pattern of an existing series when the date changes', () => {
    const occurrenceDraft = createDraft(createTaskInput({ recurrence: weeklyDraft.recurrence }));

    expect(isRecurrenceChanged(setDraftDate(occurrenceDraft, TOMORROW), occurrenceDraft)).toBe(
      false,
    );
  });
});
