import * as fc from 'fast-check';

import { dateArbitrary, PROPERTY_OPTIONS, seriesArbitrary } from '@Test/arbitraries';
import { createSeries } from '@Test/factories';
import { expandWithRrule } from '@Test/referenceRecurrence';
import type { RecurrenceSeries } from '@Types/Records';
import { addDays, listDates } from '@Utils/dates';

import { indexSeries, listOccurrences } from './expansion';

function listOccurrenceDates(series: RecurrenceSeries, startDate: string, endDate: string) {
  const indexedSeries = [indexSeries(series)];
  return listDates({ startDate, endDate }).filter(
    (date) => listOccurrences(indexedSeries, date).length > 0,
  );
}

describe('listOccurrences', () => {
  it.each(['daily', 'weekdays', 'weekly', 'monthly'] as const)(
    'agrees with rrule on the %s rule',
    (rule) => {
      fc.assert(
        fc.property(seriesArbitrary, dateArbitrary, (arbitrarySeries, startDate) => {
          const series = { ...arbitrarySeries, rule };
          const endDate = addDays(startDate, 400);
          const expectedDates = expandWithRrule(series, { startDate, endDate }).map((date) =>
            date.toISOString().slice(0, 10),
          );

          expect(listOccurrenceDates(series, startDate, endDate)).toEqual(expectedDates);
        }),
        PROPERTY_OPTIONS,
      );
    },
  );

  it('repeats monthly from 31 January on 28 February, then 31 March', () => {
    const series = createSeries({ rule: 'monthly', startDate: '2027-01-31' });

    expect(listOccurrenceDates(series, '2027-02-01', '2027-03-31')).toEqual([
      '2027-02-28',
      '2027-03-31',
    ]);
  });

  it('includes the end date', () => {
    expect(
      listOccurrenceDates(createSeries({ endDate: '2027-01-05' }), '2027-01-01', '2027-01-31'),
    ).toEqual(['2027-01-04', '2027-01-05']);
  });
});
