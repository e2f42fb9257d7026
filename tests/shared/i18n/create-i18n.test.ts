import { createI18n } from '@/shared/i18n/create-i18n';
import { en, ja } from '@/shared/i18n/resources';

function listPlaceholders(messages: object, prefix = ''): [string, string[]][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/(?<={{)\w+/g))].sort()] as [string, string[]]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('every Japanese message has the placeholders of its English one', () => {
  expect(Object.fromEntries(listPlaceholders(en))).toMatchObject(Object.fromEntries(listPlaceholders(ja)));
});

test.each(['<b>R&D</b>', '{{title}}', '$t(common.save)', '$& $1'])('the user text %s stays text', (title) => {
  expect(createI18n('en').t('common.errors.overlap', { title })).toBe(`Overlaps with ${title}`);
});

test('user text that looks like a later placeholder stays text', () => {
  expect(createI18n('en').t('day.moved', { title: '{{range}}', range: '09:00' })).toBe('{{range}}: 09:00');
});
