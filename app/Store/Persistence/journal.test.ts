import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@Test/arbitraries';

import { parseJournal, serializeJournal } from './journal';

describe('parseJournal', () => {
  it('round-trips any values', () => {
    const valueArbitrary = fc.option(fc.string({ unit: fc.constantFrom('a', '\n', '"', '🎉') }), {
      nil: undefined,
    });
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.string(), valueArbitrary)), (entries) => {
        expect(parseJournal(serializeJournal(new Map(entries)))).toEqual(new Map(entries));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('ignores a truncated journal', () => {
    expect(parseJournal(serializeJournal(new Map([['tasks', '[1,2]']])).slice(0, -1)).size).toBe(0);
  });
});
