import { createDocument } from 'zod-openapi';
import { aiPaths } from './ai/contract.ts';
import { authPaths } from './auth/contract.ts';
import { backupPaths } from './backup/contract.ts';
import { billingPaths } from './billing/contract.ts';
import { healthPaths } from './health/contract.ts';
import { MAX_JSON_BODY_BYTES } from './http/contract.ts';
import { pagePaths } from './pages/contract.ts';

export const paths = { ...authPaths, ...backupPaths, ...aiPaths, ...billingPaths, ...pagePaths, ...healthPaths };

export function createOpenApiDocument(): ReturnType<typeof createDocument> {
  return createDocument(
    {
      openapi: '3.1.0',
      info: {
        title: 'Hinowa API',
        version: '1.1.0',
        description:
          'Sign-in, cloud backup, AI comments and receipt verification for the Hinowa app. Request bodies are JSON ' +
          `of at most ${MAX_JSON_BODY_BYTES / 1024} KiB, except the snapshot. No response is cacheable.`,
      },
      components: {
        securitySchemes: {
          bearerToken: { type: 'http', scheme: 'bearer', description: 'The `token` from POST /auth/verify.' },
        },
      },
      paths,
    },
    {
      // Responses may gain properties, and a schema that is used in both directions keeps a single name.
      override: ({ jsonSchema, io }) => {
        if (io === 'output' && jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
      },
    },
  );
}
