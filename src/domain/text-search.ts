/** In code points. Keeps the GLOB patterns far below SQLite's limit. */
export const MAX_SEARCH_LENGTH = 100;

/** One way to spell a search term: for each position, the characters that count as equal. */
export type Spelling = readonly (readonly string[])[];

/** A text matches when it contains, for every term, one of its spellings. */
export type SearchTerm = readonly Spelling[];

export type SearchExcerpt = { before: string; match: string; after: string };

/** Full-width ASCII and half-width katakana. */
const FIRST_WIDTH_FORM = 0xff01;
const LAST_WIDTH_FORM = 0xff9f;
const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);
const EXCERPT_LEAD_LENGTH = 25;
/** More than the two lines that a search result shows. */
const EXCERPT_TAIL_LENGTH = 240;

function createWidthFormMap(): Map<string, string> {
  const widthForms = new Map<string, string>();
  for (let code = FIRST_WIDTH_FORM; code <= LAST_WIDTH_FORM; code += 1) {
    const widthForm = String.fromCharCode(code);
    widthForms.set(widthForm.normalize('NFKC'), widthForm);
  }
  return widthForms;
}

function swapKana(character: string): string {
  if (/[ぁ-ゖ]/.test(character)) return String.fromCharCode(character.charCodeAt(0) + KATAKANA_OFFSET);
  if (/[ァ-ヶ]/.test(character)) return String.fromCharCode(character.charCodeAt(0) - KATAKANA_OFFSET);
  return character;
}

function listEquivalents(character: string, widthForms: Map<string, string>): string[] {
  const variants = [character, character.toLowerCase(), character.toUpperCase(), swapKana(character)].filter(
    (variant) => [...variant].length === 1,
  );
  return [...new Set(variants.flatMap((variant) => [variant, widthForms.get(variant) ?? variant]))];
}

/** Splits `query` at spaces into terms that ignore case, character width and the hiragana–katakana difference. */
export function parseSearchQuery(query: string): SearchTerm[] {
  const widthForms = createWidthFormMap();
  return (query.match(/\S+/g) ?? []).map((word) => {
    // The decomposed form matches half-width katakana, whose voicing marks are separate characters.
    const forms = new Set([word, word.normalize('NFKC'), word.normalize('NFKD')]);
    return [...forms].map((form) => [...form].map((character) => listEquivalents(character, widthForms)));
  });
}

function toGlobSet(characters: readonly string[]): string {
  // Inside brackets, `]` is literal only when first, `-` only when first or last, and `^` only when not first.
  const [first = '', ...others] = characters;
  return `[${first === '^' ? [...others, first].join('') : characters.join('')}]`;
}

/** A pattern for SQLite's GLOB that matches any text containing `spelling`. */
export function toGlobPattern(spelling: Spelling): string {
  return `*${spelling.map(toGlobSet).join('')}*`;
}

function toRegExpSource(spelling: Spelling): string {
  const escapeCharacter = (character: string): string => `\\u{${character.codePointAt(0)!.toString(16)}}`;
  return spelling.map((characters) => `[${characters.map(escapeCharacter).join('')}]`).join('');
}

/** The end of the last line of `text`, without cutting a Latin word or a surrogate pair. */
function getExcerptLead(text: string): string {
  const line = text.slice(text.lastIndexOf('\n') + 1);
  if (line.length <= EXCERPT_LEAD_LENGTH) return line.trimStart();
  return `…${line.slice(-EXCERPT_LEAD_LENGTH).replace(/^([\uDC00-\uDFFF]|[!-~]*\s+)/, '')}`;
}

/** The earliest match of any of `terms` in `text`, with a little context. Null when there is none. */
export function findExcerpt(text: string, terms: readonly SearchTerm[]): SearchExcerpt | null {
  const result = new RegExp(terms.flat().map(toRegExpSource).join('|'), 'u').exec(text);
  if (!result?.[0]) return null;
  const matchEnd = result.index + result[0].length;
  return {
    before: getExcerptLead(text.slice(0, result.index)),
    match: result[0],
    after: text.slice(matchEnd, matchEnd + EXCERPT_TAIL_LENGTH).replace(/\s+/g, ' '),
  };
}
