import type { Request } from 'express';

export const LANGUAGES = ['en', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the best match for the Accept-Language header, or English when none matches. */
export function getLanguage(request: Request): Language {
  return request.acceptsLanguages(...LANGUAGES) === 'ja' ? 'ja' : 'en';
}
