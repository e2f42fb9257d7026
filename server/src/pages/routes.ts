import type { IRouter } from 'express';
import type { RouteContext } from '../dependencies.ts';
import { getLanguage } from '../http/language.ts';
import { accountDeletionPage } from './account-deletion.ts';
import { pageQuerySchema } from './contract.ts';
import { renderPage } from './page.ts';
import { privacyPage } from './privacy.ts';
import { termsPage } from './terms.ts';

const PAGES_BY_PATH = { '/privacy': privacyPage, '/terms': termsPage, '/account-deletion': accountDeletionPage };

export function addPageRoutes(router: IRouter, { operator }: RouteContext): void {
  for (const [path, translations] of Object.entries(PAGES_BY_PATH)) {
    router.get(path, (request, response) => {
      const language = pageQuerySchema.safeParse(request.query).data?.lang ?? getLanguage(request);
      response.send(renderPage(translations[language](operator), language, operator));
    });
  }
}
