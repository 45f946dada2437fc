import type { Plan, TaskTemplate } from '@Types/Records';

const MAX_SUGGESTION_COUNT = 3;
const MAX_PREFIX_LENGTH = 3;
const COMBINING_MARK_PATTERN = /[\u0300-\u036F]/g;
/** Letters with a stroke or a ligature, which Unicode normalisation does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};
const BASE_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

interface IndexedTitle {
  template: TaskTemplate;
  /** The search form of the title, with a space before every word. */
  searchText: string;
}

/** Maps the first letters of each word to its titles, most recently added first. */
export type SuggestionIndex = ReadonlyMap<string, readonly IndexedTitle[]>;

function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(BASE_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

function listDistinctTitles({ tasks, series }: Plan): IndexedTitle[] {
  const templates = [...series.map(({ template }) => template), ...tasks].reverse();
  const visitedTitles = new Set<string>();
  const titlesBySearchText = new Map<string, IndexedTitle>();
  for (const template of templates) {
    if (visitedTitles.has(template.title)) continue;
    visitedTitles.add(template.title);
    const searchText = ` ${normalizeForSearch(template.title)}`;
    if (!titlesBySearchText.has(searchText)) {
      titlesBySearchText.set(searchText, { template, searchText });
    }
  }
  return [...titlesBySearchText.values()];
}

export function createSuggestionIndex(plan: Plan): SuggestionIndex {
  const index = new Map<string, IndexedTitle[]>();
  for (const title of listDistinctTitles(plan)) {
    for (const word of title.searchText.split(' ')) {
      for (let length = 1; length <= Math.min(word.length, MAX_PREFIX_LENGTH); length++) {
        const titles = index.get(word.slice(0, length));
        if (!titles) index.set(word.slice(0, length), [title]);
        else if (titles.at(-1) !== title) titles.push(title);
      }
    }
  }
  return index;
}

/** Returns the latest tasks that have a word starting with `query`, ignoring case and accents. */
export function findSuggestions(index: SuggestionIndex, query: string): TaskTemplate[] {
  const searchQuery = normalizeForSearch(query);
  const [firstWord = ''] = searchQuery.split(' ');
  const suggestions: TaskTemplate[] = [];
  for (const { template, searchText } of index.get(firstWord.slice(0, MAX_PREFIX_LENGTH)) ?? []) {
    if (searchText.includes(` ${searchQuery}`)) suggestions.push(template);
    if (suggestions.length === MAX_SUGGESTION_COUNT) break;
  }
  return suggestions;
}
