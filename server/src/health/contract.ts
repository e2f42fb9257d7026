import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { describeErrors, describeJsonResponse } from '../http/contract.ts';

export const healthPaths: ZodOpenApiPathsObject = {
  '/health': {
    get: {
      operationId: 'getHealth',
      summary: 'Check readiness',
      description: 'Succeeds when the database answers a query.',
      responses: {
        200: describeJsonResponse('The server is ready.', z.object({ status: z.literal('ok') })),
        ...describeErrors(),
      },
    },
  },
};
