import { createTaskInput, YESTERDAY } from '@Test/factories';

import { createDraft, type TaskDraft } from './taskDraft';
import { validateDraft } from './taskValidation';

function validateChanges(changes: Partial<TaskDraft>) {
  const initialDraft = createDraft(createTaskInput());
  return validateDraft({ ...initialDraft, ...changes }, initialDraft);
}

describe('validateDraft', () => {
  it.each<[string, Partial<TaskDraft>]>([
    ['Enter a title', { title: ' \u00A0\t' }],
    ['Use 60 characters or fewer (now 61)', { title: 'x'.repeat(61) }],
    ['Use 500 characters or fewer (now 501)', { notes: 'x'.repeat(501) }],
    ['End time must be later than start time', { endMin: 540 }],
    ['A task lasts at least 5 minutes', { endMin: 544 }],
    ['Enter a 6-digit hex colour, such as #5B8CFF', { colorText: '#FFF' }],
    ['Choose at least one day', { recurrence: { rule: 'weekly', weekdays: [] } }],
    [
      'The end date cannot be before the task’s date',
      { recurrence: { rule: 'daily', weekdays: [], endDate: YESTERDAY } },
    ],
  ])('rejects a draft with "%s"', (expectedError, changes) => {
    const { errors, input } = validateChanges(changes);

    expect(Object.values(errors).filter(Boolean)).toEqual([expectedError]);
    expect(input).toBeNull();
  });

  it('stores a pasted title as one trimmed line', () => {
    expect(validateChanges({ title: '  Call\r\nMum ' }).input?.title).toBe('Call Mum');
  });

  it('counts an emoji as one character', () => {
    expect(validateChanges({ title: '👨‍👩‍👧‍👦'.repeat(60) }).errors.title).toBeUndefined();
  });

  it.each(['#a1b2c3', 'A1B2C3', '  #A1b2C3 '])('stores the colour "%s" as #A1B2C3', (colorText) => {
    expect(validateChanges({ colorText }).input?.colorHex).toBe('#A1B2C3');
  });
});
