import { RuleError } from './rule-error';

const HEX_COLOR_PATTERN = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/;

/**
 * Returns `text` as `#rrggbb`, or null when it is not a colour. Accepts 3 or 6 digits with or without `#`, in either
 * case, in full-width characters and with spaces.
 */
export function normalizeHexColor(text: string): string | null {
  const digits = text.normalize('NFKC').replace(/\s/g, '').toLowerCase().match(HEX_COLOR_PATTERN)?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

/** Like `normalizeHexColor`, but throws a `RuleError` when `text` is not a colour. */
export function parseHexColor(text: string): string {
  const color = normalizeHexColor(text);
  if (color === null) throw new RuleError({ code: 'invalidColor' });
  return color;
}
