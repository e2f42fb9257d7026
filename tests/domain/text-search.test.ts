import { findExcerpt, parseSearchQuery } from '@/domain/text-search';

test('an excerpt starts at the line of the match, which it shows as written', () => {
  expect(findExcerpt('List\nBuy COFFEE\n\nbeans', parseSearchQuery('coffee'))).toEqual({
    before: 'Buy ',
    match: 'COFFEE',
    after: ' beans',
  });
});

test.each([
  ['a word', 'Two hours of listening practice, then some tea', '…practice, then some '],
  ['the last word of a sentence', 'Listening practice. Later I had some tea', '…Later I had some '],
  ['an emoji', `${'😀'.repeat(100)}tea`, `…${'😀'.repeat(12)}`],
])('an excerpt shortens a long line without splitting %s', (_, text, expected) => {
  expect(findExcerpt(text, parseSearchQuery('tea'))?.before).toBe(expected);
});

test('there is no excerpt without terms', () => {
  expect(findExcerpt('Buy coffee', [])).toBeNull();
});
