import { matchesQuery, splitByMatches } from './textMatching';

function listMatches(text: string, query: string): string[] {
  return splitByMatches(text, query)
    .filter((segment) => segment.isMatch)
    .map((segment) => segment.text);
}

describe('splitByMatches', () => {
  test.each([
    ['a different case', 'Nina Waters', 'water', ['Water']],
    ['a precomposed accent', 'the café kitchen', 'CAFE', ['café']],
    ['a combining accent', 'the cafe\u0301 kitchen', 'café', ['cafe\u0301']],
    ['a typographic apostrophe', 'It’s dripping', "it's", ['It’s']],
    ['several words in any order', 'water heater leak', ' leak  water ', ['water', 'leak']],
    ['an emoji before the match', '👍🏽 thanks', 'thanks', ['thanks']],
    ['regular expression syntax', 'costs $95 (cash)', '(cash)', ['(cash)']],
    ['a blank query', 'water', '  ', []],
  ])('handles %s', (_condition, text, query, expectedMatches) => {
    expect(listMatches(text, query)).toEqual(expectedMatches);
  });

  test('the segments concatenate to the original text', () => {
    const text = 'İstanbul 한글 cafe\u0301 👍🏽';

    const segments = splitByMatches(text, 'cafe istanbul');

    expect(segments.map((segment) => segment.text).join('')).toBe(text);
  });
});

test('matchesQuery requires every word of the query', () => {
  expect(matchesQuery('New Mexico', 'mex new')).toBe(true);
  expect(matchesQuery('New York', 'mex new')).toBe(false);
});
