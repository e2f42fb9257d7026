import { parseEmail, parseSignInCode } from '@/domain/sign-in';

test.each([
  [' User@Example.com\n', 'user@example.com'],
  ['ｕｓｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ　', 'user@example.com'],
  ['user+plan@mail.example.co.jp', 'user+plan@mail.example.co.jp'],
  ['firstーlast@example。com', 'first-last@example.com'],
  ['o’brien@example.com', "o'brien@example.com"],
  ['\u202auser@example.com\u202c', 'user@example.com'],
  ['User Name <user@example.com>', 'user@example.com'],
  ['mailto:user@example.com', 'user@example.com'],
  ['old..style.@example.ne.jp', 'old..style.@example.ne.jp'],
  ['first@example.com, Second <second@example.com>', null],
  ['user@example.com,', null],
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
  ['012ー345', '012345'],
  ['Your Hinowa sign-in code: 012345\nYour Hinowa sign-in code is 012345.\n\nEnter it within 10 minutes.', '012345'],
  ['Hinowaの確認コードは 012345 です。\n\n10分以内にアプリに入力してください。', '012345'],
  ['0123 within 10 minutes', null],
  ['012345 or 543210', null],
  ['01234', null],
  ['0123456', null],
])('parseSignInCode(%j) is %j', (text, expected) => {
  expect(parseSignInCode(text)).toBe(expected);
});
