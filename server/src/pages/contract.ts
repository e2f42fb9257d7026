import { z } from 'zod';
import type { ZodOpenApiPathItemObject, ZodOpenApiPathsObject } from 'zod-openapi';
import { languageHeaderSchema } from '../http/contract.ts';
import { LANGUAGES } from '../http/language.ts';

export const pageQuerySchema = z.object({
  lang: z.enum(LANGUAGES).optional().describe('The language of the page. Overrides Accept-Language.'),
});

function describePage(operationId: string, summary: string): ZodOpenApiPathItemObject {
  return {
    get: {
      operationId,
      summary,
      description: 'A public page for a browser.',
      requestParams: { query: pageQuerySchema, header: languageHeaderSchema },
      responses: { 200: { description: 'The page.', content: { 'text/html': { schema: z.string() } } } },
    },
  };
}

export const pagePaths: ZodOpenApiPathsObject = {
  '/privacy': describePage('getPrivacyPage', 'Privacy policy'),
  '/terms': describePage('getTermsPage', 'Terms of use'),
  '/account-deletion': describePage('getAccountDeletionPage', 'How to delete an account'),
};
