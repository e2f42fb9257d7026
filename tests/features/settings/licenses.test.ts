import notices from '@/features/settings/licenses.generated.json';
import { NATIVE_LIBRARIES } from '../../../dev/scripts/native-libraries';
import { dependencies } from '../../../package.json';

test('the font, every native library and every dependency have a notice (npm run generate:licenses)', () => {
  const expectedNames = ['Pretendard JP', ...NATIVE_LIBRARIES.map(({ name }) => name), ...Object.keys(dependencies)];
  expect(notices.map(({ name }) => name)).toEqual(expect.arrayContaining(expectedNames));
});

test('every notice has a licence name and its text', () => {
  expect(notices.filter(({ license, paragraphs }) => !license || paragraphs.length === 0)).toEqual([]);
});

test.each([
  ['Apache-2.0', 'Grant of Copyright License'],
  ['BSD-3-Clause', 'Redistributions in binary form'],
  ['MIT', 'Permission is hereby granted'],
])('every %s notice has the terms of its licence', (expectedLicense, expectedWords) => {
  const incompleteNotices = notices.filter(
    ({ license, paragraphs }) => license === expectedLicense && !paragraphs.join(' ').includes(expectedWords),
  );
  expect(incompleteNotices.map(({ name }) => name)).toEqual([]);
});
