import { formatDuration, formatHours, formatTime } from './timeFormat';

describe('formatTime', () => {
  it.each([
    [540, '9:00'],
    [1290, '21:30'],
    [1440, '0:00'],
    [1505, '1:05'],
  ])('formats minute %i as %s in 24-hour mode', (minuteOfDay, expectedText) => {
    expect(formatTime(minuteOfDay, true)).toBe(expectedText);
  });

  it.each([
    [0, '12:00 a.m.'],
    [540, '9:00 a.m.'],
    [720, '12:00 p.m.'],
    [1290, '9:30 p.m.'],
  ])('formats minute %i as %s in 12-hour mode', (minuteOfDay, expectedText) => {
    expect(formatTime(minuteOfDay, false)).toBe(expectedText);
  });
});

describe('formatDuration', () => {
  it.each([
    [45, '45 min'],
    [120, '2 h'],
    [195, '3 h 15 min'],
  ])('formats %i minutes as %s', (durationMin, expectedText) => {
    expect(formatDuration(durationMin)).toBe(expectedText);
  });
});

describe('formatHours', () => {
  it.each([
    [0, '0 h'],
    [5, '0.1 h'],
    [120, '2 h'],
    [1335, '22.3 h'],
  ])('formats %i minutes as %s', (durationMin, expectedText) => {
    expect(formatHours(durationMin)).toBe(expectedText);
  });
});
