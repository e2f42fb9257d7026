import { parseHexColor } from '@/domain/hex-color';
import { RuleError } from '@/domain/rule-error';

test.each([
  ['6 digits with #', '#1f6feb', '#1f6feb'],
  ['6 digits without #', '1f6feb', '#1f6feb'],
  ['capitals', '#1F6FEB', '#1f6feb'],
  ['3 digits with #', '#f80', '#ff8800'],
  ['3 digits without #', 'F80', '#ff8800'],
  ['full-width characters', '＃１Ｆ６ｆｅｂ', '#1f6feb'],
  ['outer spaces and a pasted line break', '  #1f6feb\n', '#1f6feb'],
  ['inner and ideographic spaces', '# 1f 6f\u3000eb', '#1f6feb'],
])('parseHexColor accepts %s', (_name, text, expected) => {
  expect(parseHexColor(text)).toBe(expected);
});

test.each(['', '#', '12', '1234', '12345', '#1234567', '#1f6febff', '##1f6feb', '1f6feg', 'blue', '青', '1f6#feb'])(
  'parseHexColor rejects "%s"',
  (text) => {
    expect(() => parseHexColor(text)).toThrow(new RuleError({ code: 'invalidColor' }));
  },
);
