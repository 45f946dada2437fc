import {
  addDays,
  addMonths,
  convertToWallClock,
  getWeekRange,
  isValidDate,
  listMonthWeeks,
} from './dates';

describe('addDays', () => {
  it.each([
    ['the spring transition', '2027-03-14', '2027-03-15'],
    ['the autumn transition', '2027-11-07', '2027-11-08'],
    ['a leap day', '2028-02-28', '2028-02-29'],
    ['a year boundary', '2027-12-31', '2028-01-01'],
  ])('advances one date across %s', (_boundary, date, expectedDate) => {
    expect(addDays(date, 1)).toBe(expectedDate);
  });
});

describe('addMonths', () => {
  it('uses the last day of a shorter month', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  });
});

describe('isValidDate', () => {
  it.each([
    '2027-02-29',
    '2027-04-31',
    '2027-13-01',
    '2027-00-10',
    '2027-01-00',
    '2027-1-3',
    '13/01/2027',
    '',
  ])('rejects "%s"', (text) => {
    expect(isValidDate(text)).toBe(false);
  });

  it('accepts a leap day', () => {
    expect(isValidDate('2028-02-29')).toBe(true);
  });
});

describe('getWeekRange', () => {
  it.each([
    [1, '2027-01-04', '2027-01-10'],
    [0, '2027-01-10', '2027-01-16'],
    [6, '2027-01-09', '2027-01-15'],
  ])(
    'starts the week of Sunday 10 January on firstWeekday %i',
    (firstWeekday, startDate, endDate) => {
      expect(getWeekRange('2027-01-10', firstWeekday)).toEqual({ startDate, endDate });
    },
  );
});

describe('listMonthWeeks', () => {
  it.each([
    ['2027-02-10', 4],
    ['2027-01-10', 5],
    ['2027-05-10', 6],
  ])('covers the month of %s with %i weeks', (date, weekCount) => {
    expect(listMonthWeeks(date, 1)).toHaveLength(weekCount);
  });
});

describe('convertToWallClock', () => {
  it('uses the local date, not the UTC date', () => {
    expect(convertToWallClock(new Date('2027-01-14T02:30:00Z'))).toEqual({
      date: '2027-01-13',
      minuteOfDay: 1290,
    });
  });
});
