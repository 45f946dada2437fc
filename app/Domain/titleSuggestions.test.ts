import { createSeries, createTask } from '@Test/factories';

import { createSuggestionIndex, findSuggestions } from './titleSuggestions';

function suggestTitles(titles: string[], query: string) {
  const index = createSuggestionIndex({
    tasks: titles.map((title) => createTask({ title })),
    series: [],
  });
  return findSuggestions(index, query).map(({ title }) => title);
}

describe('findSuggestions', () => {
  it.each(['cafe', 'CAFÉ', ' café  w', 'soren'])(
    'matches "%s", ignoring case, accents and spacing',
    (query) => {
      expect(suggestTitles(['Café with Søren', 'Gym'], query)).toEqual(['Café with Søren']);
    },
  );

  it('returns the three most recent titles', () => {
    expect(suggestTitles(['Call A', 'Call B', 'Call C', 'Call D'], 'call')).toEqual([
      'Call D',
      'Call C',
      'Call B',
    ]);
  });

  it('returns each title once, in its latest spelling', () => {
    expect(suggestTitles(['gym', 'Gym', 'Gym'], 'g')).toEqual(['Gym']);
  });

  it.each(['', '  ', '.*'])('returns nothing for "%s"', (query) => {
    expect(suggestTitles(['Gym'], query)).toEqual([]);
  });

  it('includes the titles of series', () => {
    expect(
      findSuggestions(createSuggestionIndex({ tasks: [], series: [createSeries()] }), 'sta'),
    ).toMatchObject([{ title: 'Stand-up' }]);
  });
});
