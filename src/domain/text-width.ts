const NARROW_CHARACTERS = " .,:;!|'ijlI";
const SLIM_CHARACTERS = 'ftr()-/1';
const WIDE_CHARACTERS = 'mwMW@%…';
const FIRST_FULL_WIDTH_CODE_POINT = 0x1100;
const ELLIPSIS = '…';

/** A character with the combining marks, modifiers and zero-width joiners that must stay attached to it. */
const GRAPHEME = /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D[^])*/gu;

function estimateWidthInEm(grapheme: string): number {
  if (NARROW_CHARACTERS.includes(grapheme)) return 0.27;
  if (SLIM_CHARACTERS.includes(grapheme)) return 0.39;
  if (WIDE_CHARACTERS.includes(grapheme)) return 0.9;
  if (grapheme.length > 1 && grapheme.charCodeAt(0) >= FIRST_FULL_WIDTH_CODE_POINT) return 1.25;
  if (grapheme.charCodeAt(0) >= FIRST_FULL_WIDTH_CODE_POINT) return 0.96;
  return grapheme === grapheme.toUpperCase() ? 0.66 : 0.57;
}

/** Estimates the width of `text` in Pretendard JP SemiBold. SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return (text.match(GRAPHEME) ?? []).reduce((width, grapheme) => width + estimateWidthInEm(grapheme) * fontSize, 0);
}

/**
 * Breaks before a space or a full-width character: the first one past the middle, or else the last one that fits.
 * Null when no such break fits in `maxWidth`.
 */
export function wrapText(text: string, fontSize: number, maxWidth: number): [string, string] | null {
  const halfWidth = estimateTextWidth(text, fontSize) / 2;
  let prefix = '';
  let width = 0;
  let firstLine = '';
  for (const grapheme of text.match(GRAPHEME) ?? []) {
    if (width > maxWidth) break;
    if (grapheme === ' ' || grapheme.charCodeAt(0) >= FIRST_FULL_WIDTH_CODE_POINT) {
      firstLine = prefix;
      if (Math.round(width) >= Math.round(halfWidth)) break;
    }
    width += estimateWidthInEm(grapheme) * fontSize;
    prefix += grapheme;
  }
  return firstLine ? [firstLine, ellipsizeText(text.slice(firstLine.length).trim(), fontSize, maxWidth)] : null;
}

/** Returns the empty string when not even one character and the ellipsis fit in `maxWidth`. */
export function ellipsizeText(text: string, fontSize: number, maxWidth: number): string {
  if (estimateTextWidth(text, fontSize) <= maxWidth) return text;
  let prefix = '';
  let width = estimateWidthInEm(ELLIPSIS) * fontSize;
  for (const grapheme of text.match(GRAPHEME) ?? []) {
    width += estimateWidthInEm(grapheme) * fontSize;
    if (width > maxWidth) break;
    prefix += grapheme;
  }
  return prefix === '' ? '' : prefix.trimEnd() + ELLIPSIS;
}
