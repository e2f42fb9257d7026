export const LANGUAGES = ['en', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

export function resolveLanguage(setting: Language | 'system', deviceLanguage: Language): Language {
  return setting === 'system' ? deviceLanguage : setting;
}
