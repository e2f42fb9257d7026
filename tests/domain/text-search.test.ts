import { findExcerpt, parseSearchQuery } from '@/domain/text-search';

test('an excerpt has the match as written, on one line', () => {
  expect(findExcerpt('Buy\nCOFFEE\n\nbeans', parseSearchQuery('coffee'))).toEqual({
    before: 'Buy ',
    match: 'COFFEE',
    after: ' beans',
  });
});

test('an excerpt shortens the text before the match without splitting an emoji', () => {
  expect(findExcerpt(`${'😀'.repeat(100)}tea`, parseSearchQuery('tea'))?.before).toBe(`…${'😀'.repeat(16)}`);
});

test('there is no excerpt without terms', () => {
  expect(findExcerpt('Buy coffee', [])).toBeNull();
});
