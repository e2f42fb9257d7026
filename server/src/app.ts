import express, { type Express } from 'express';
import helmet from 'helmet';
import { addAiRoutes } from './ai/routes.ts';
import { addAuthRoutes } from './auth/routes.ts';
import { Authenticator } from './auth/sessions.ts';
import { addBackupRoutes } from './backup/routes.ts';
import { addBillingRoutes } from './billing/routes.ts';
import { Subscriptions } from './billing/subscriptions.ts';
import type { Dependencies, RouteContext } from './dependencies.ts';
import { addHealthRoutes } from './health/routes.ts';
import { ApiError } from './http/api-error.ts';
import { createErrorHandler } from './http/error-handler.ts';
import { RateLimiter } from './http/rate-limiter.ts';
import { createRequestLog } from './http/request-log.ts';
import { addPageRoutes } from './pages/routes.ts';

export function createApp(dependencies: Dependencies): Express {
  const { database, logger } = dependencies;
  const context: RouteContext = {
    ...dependencies,
    authenticator: new Authenticator(database),
    rateLimiter: new RateLimiter(database, dependencies.authSecret, dependencies.rateLimits),
    subscriptions: new Subscriptions(database, dependencies.receiptVerifiers, logger),
  };

  const app = express();
  app.set('trust proxy', dependencies.trustProxy);
  app.disable('etag');
  // Express answers 304 when `request.fresh` is true, which would make a phone's HTTP cache supply the body.
  Object.defineProperty(app.request, 'fresh', { value: false });

  app.use(createRequestLog(logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store, no-transform');
    next();
  });

  addBackupRoutes(app, context);
  addAuthRoutes(app, context);
  addAiRoutes(app, context);
  addBillingRoutes(app, context);
  addPageRoutes(app, context);
  addHealthRoutes(app, context);

  app.use(() => {
    throw new ApiError('not_found');
  });
  app.use(createErrorHandler(logger));
  return app;
}
