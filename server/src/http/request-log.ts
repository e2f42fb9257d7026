import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs one line per request. It names the matched route, because the URL and headers are client-controlled text. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const fields = {
        method: request.method,
        route: (request.route as { path: string } | undefined)?.path,
        status: response.writableEnded ? response.statusCode : undefined,
        errorCode: response.locals.errorCode as string | undefined,
        durationMs: Math.round(performance.now() - startTime),
      };
      logger.info(fields, response.writableEnded ? 'Request completed' : 'Request aborted');
    });
    next();
  };
}
