import escapeHtml from 'escape-html';
import type { Language } from '../http/language.ts';

export type Operator = {
  name: string;
  contactEmail: string;
  /** The company that runs the language model, which may be the operator. */
  aiProviderName: string;
};

/** All strings are plain text. */
export type Page = { title: string; sections: [heading: string, ...paragraphs: string[]][] };

export type PageTranslations = Record<Language, (operator: Operator) => Page>;

const OTHER_LANGUAGE_LINKS: Record<Language, string> = {
  en: '<a href="?lang=ja" lang="ja">日本語</a>',
  ja: '<a href="?lang=en" lang="en">English</a>',
};

const STYLE = `
:root { color-scheme: light dark; }
body { max-width: 40rem; margin: 0 auto; padding: 0.5rem 1.25rem 3rem; font: 1rem/1.7 system-ui, sans-serif; }
header { display: flex; align-items: center; justify-content: space-between; border-bottom: 1px solid #8884; }
header a { padding: 0.6rem 0; }
h1 { font-size: 1.6rem; line-height: 1.3; }
h2 { margin: 2rem 0 0; font-size: 1.1rem; }
p { margin: 0.5rem 0; overflow-wrap: anywhere; }
a { color: #0b756e; }
@media (prefers-color-scheme: dark) { a { color: #58d5cb; } }`;

export function renderPage({ title, sections }: Page, language: Language, { contactEmail }: Operator): string {
  const email = escapeHtml(contactEmail);
  const renderParagraph = (text: string) =>
    `<p>${escapeHtml(text).replaceAll(email, `<a href="mailto:${email}">${email}</a>`)}</p>`;
  const body = sections.flatMap(([heading, ...paragraphs]) => [
    `<h2>${escapeHtml(heading)}</h2>`,
    ...paragraphs.map(renderParagraph),
  ]);

  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} | Hinowa</title>
<style>${STYLE}</style>
<header><strong>Hinowa</strong>${OTHER_LANGUAGE_LINKS[language]}</header>
<main>
<h1>${escapeHtml(title)}</h1>
${body.join('\n')}
</main>
</html>
`;
}
