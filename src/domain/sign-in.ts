import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;

/** The server's rule, so that an address it would refuse needs no request. */
const emailSchema = z.string().max(MAX_EMAIL_LENGTH).regex(z.regexes.html5Email).regex(/@.+\./);

/** Zero-width and direction marks, which copying from a contact or a web page can add. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Replaces the full-width characters and the punctuation of Japanese keyboards, and iOS's smart apostrophe. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[ー−\u2010-\u2015]/g, '-')
    .replace(/。/g, '.')
    .replace(/’/g, "'");
}

/** Also accepts the copied forms `Name <address>` and `mailto:address`. Returns null for anything but one address. */
export function parseEmail(text: string): string | null {
  const email = normalizeText(text)
    .trim()
    .toLowerCase()
    .replace(/^[^<>@]*<(.*)>$/, '$1')
    .replace(/^mailto:/, '');
  return z.validate(emailSchema, email) ? email : null;
}

/** Accepts spaces and hyphens between the digits, and text pasted with them. Returns null unless there is one code. */
export function parseSignInCode(text: string): string | null {
  const numbers = normalizeText(text).match(/\d(?:[ -]*\d)*/g) ?? [];
  const codes = new Set(numbers.map((number) => number.replace(/\D/g, '')).filter(({ length }) => length === 6));
  return codes.size === 1 ? [...codes][0]! : null;
}
