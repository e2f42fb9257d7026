import notices from '@/features/settings/licenses.generated.json';
import { dependencies } from '../../../package.json';

test('the font and every dependency have a notice (npm run generate:licenses)', () => {
  const names = notices.map(({ name }) => name);
  expect(['Pretendard JP', ...Object.keys(dependencies)].filter((name) => !names.includes(name))).toEqual([]);
});

test('every notice has a licence name and its text', () => {
  expect(notices.filter(({ license, text }) => !license || !text).map(({ name }) => name)).toEqual([]);
});
