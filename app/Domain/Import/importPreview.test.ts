import { createCalendar, createEvent, TODAY } from '@Test/factories';
import type { CalendarEvent } from '@Types/Calendar';

import { createImportPreview, getCalendarColor } from './importPreview';

function previewRange(events: CalendarEvent[], startDate = TODAY, endDate = startDate) {
  return createImportPreview([createCalendar({ events })], { startDate, endDate }, []);
}

function listSlots(event: CalendarEvent, startDate: string, endDate?: string) {
  return previewRange([event], startDate, endDate).candidates.map(({ date, template }) => [
    date,
    template.startMin,
    template.durationMin,
  ]);
}

function getTemplate(overrides: Partial<CalendarEvent>) {
  return previewRange([createEvent('2027-01-13T09:00', '2027-01-13T10:00', overrides)])
    .candidates[0].template;
}

describe('the times of an imported event', () => {
  it('are in the device time zone on the day of a daylight-saving change', () => {
    expect(listSlots(createEvent('2027-03-14T13:00Z', '2027-03-14T14:00Z'), '2027-03-14')).toEqual([
      ['2027-03-14', 540, 60],
    ]);
  });

  it('keep the wall-clock end across a daylight-saving change', () => {
    expect(listSlots(createEvent('2027-03-13T19:00', '2027-03-14T07:00'), '2027-03-13')).toEqual([
      ['2027-03-13', 1140, 720],
    ]);
  });

  it('last 5 minutes for an event without a length', () => {
    expect(listSlots(createEvent('2027-01-13T15:00', '2027-01-13T15:00'), TODAY)).toEqual([
      [TODAY, 900, 5],
    ]);
  });

  it('are split by date for an event over 24 hours', () => {
    expect(
      listSlots(createEvent('2027-01-11T17:00', '2027-01-13T07:00'), '2027-01-11', '2027-01-17'),
    ).toEqual([
      ['2027-01-11', 1020, 420],
      ['2027-01-12', 0, 1440],
      ['2027-01-13', 0, 420],
    ]);
  });

  it.each(['2027-01-31', '2027-02-01'])(
    'are on the start date of an overnight event that overlaps %s',
    (date) => {
      expect(listSlots(createEvent('2027-01-31T22:00', '2027-02-01T06:00'), date)).toEqual([
        ['2027-01-31', 1320, 480],
      ]);
    },
  );

  it('are absent for an event that ends as the range starts', () => {
    expect(listSlots(createEvent('2027-01-12T23:00', '2027-01-13T00:00'), TODAY)).toEqual([]);
  });
});

describe('the text of an imported event', () => {
  it.each([null, '', '  '])('is "Untitled event" for the title %p', (title) => {
    expect(getTemplate({ title }).title).toBe('Untitled event');
  });

  it('is truncated without splitting an emoji', () => {
    expect(getTemplate({ title: `${'x'.repeat(59)}👨‍👩‍👧‍👦 reunion` }).title).toBe(`${'x'.repeat(59)}👨‍👩‍👧‍👦`);
  });

  it('has at most 500 characters of notes', () => {
    expect(getTemplate({ notes: 'x'.repeat(900) }).notes).toHaveLength(500);
  });
});

it('counts an all-day event instead of listing it', () => {
  expect(
    previewRange([createEvent('2027-01-13T00:00', '2027-01-14T00:00', { allDay: true })]),
  ).toEqual({ candidates: [], allDayCount: 1 });
});

it.each([
  ['#4fd07d', '#4FD07D'],
  [null, '#5B8CFF'],
])('converts the calendar colour %p to %s', (color, expectedColor) => {
  expect(getCalendarColor(createCalendar({ color }))).toBe(expectedColor);
});
