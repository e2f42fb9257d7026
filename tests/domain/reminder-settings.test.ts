import { parseReminderText } from '@/domain/reminder-settings';

test.each(['', '　\n', ' Default '])('%j selects the default text', (text) => {
  expect(parseReminderText(text, 'Default')).toBeNull();
});

test('pasted line breaks become spaces', () => {
  expect(parseReminderText('Wake\r\nup ', 'Default')).toBe('Wake up');
});

test('100 code points are accepted', () => {
  expect(parseReminderText('😀'.repeat(100), 'Default')).toBe('😀'.repeat(100));
});

test('101 code points are refused', () => {
  expect(() => parseReminderText('a'.repeat(101), 'Default')).toThrow('textTooLong');
});
