import { parseEmail, parseSignInCode } from '@/domain/sign-in';

test.each([
  [' User@Example.com\n', 'user@example.com'],
  ['ｕｓｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ　', 'user@example.com'],
  ['user+plan@mail.example.co.jp', 'user+plan@mail.example.co.jp'],
  ['', null],
  ['user@example', null],
  ['us er@example.com', null],
  [`${'a'.repeat(250)}@example.com`, null],
])('parseEmail(%j) is %j', (text, expected) => {
  expect(parseEmail(text)).toBe(expected);
});

test.each([
  ['012345', '012345'],
  ['０１２　３４５', '012345'],
  ['012-345', '012345'],
  ['Your code is 012345.', '012345'],
  ['01234', null],
  ['0123456', null],
])('parseSignInCode(%j) is %j', (text, expected) => {
  expect(parseSignInCode(text)).toBe(expected);
});
