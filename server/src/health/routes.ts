import type { IRouter } from 'express';
import type { RouteContext } from '../dependencies.ts';

export function addHealthRoutes(router: IRouter, { database }: RouteContext): void {
  router.get('/health', async (_request, response) => {
    await database.execute('SELECT 1');
    response.json({ status: 'ok' });
  });
}
