import { parseCategoryName, suggestColorIndex } from '@/domain/category';
import { RuleError } from '@/domain/rule-error';
import { createStarterCategories } from '@/domain/starter-data';

const categories = createStarterCategories('en');

describe('parseCategoryName', () => {
  test('trims the name', () => {
    expect(parseCategoryName('\u3000Commute \n', categories)).toBe('Commute');
  });

  test('counts an emoji as one character', () => {
    const name = `${'a'.repeat(39)}😀`;
    expect(parseCategoryName(name, categories)).toBe(name);
  });

  test.each([
    ['a blank name', '  ', { code: 'textRequired' }],
    ['41 characters', 'a'.repeat(41), { code: 'textTooLong', maxLength: 40 }],
    ['an existing name in another case', ' work', { code: 'duplicateName', name: 'Work' }],
    ['an existing name in full-width letters', 'Ｗｏｒｋ', { code: 'duplicateName', name: 'Work' }],
  ] as const)('rejects %s', (_name, text, violation) => {
    expect(() => parseCategoryName(text, categories)).toThrow(new RuleError(violation));
  });
});

describe('suggestColorIndex', () => {
  test('returns the first unused colour', () => {
    expect(suggestColorIndex(categories, 12)).toBe(7);
  });

  test('returns the least used colour of a short palette', () => {
    expect(suggestColorIndex(categories, 3)).toBe(1);
  });

  test('reuses the colour of an archived category', () => {
    const withArchivedStudy = categories.map((category) => ({ ...category, archived: category.id === 'study' }));
    expect(suggestColorIndex(withArchivedStudy, 12)).toBe(2);
  });
});
