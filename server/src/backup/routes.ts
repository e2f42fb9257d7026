import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { IRouter, Request } from 'express';
import type { RouteContext } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { parseInput, readJsonBytes } from '../http/request-body.ts';
import { Backups, ZLIB_CHUNK_BYTES, type Upload } from './backups.ts';
import { MAX_SNAPSHOT_BYTES, uploadHeadersSchema } from './contract.ts';

const decompress = promisify(gunzip);

function parseUploadHeaders(request: Request): Pick<Upload, 'uploadId' | 'expectedEtag'> {
  const headerEntries = Object.keys(uploadHeadersSchema.shape).map((name) => [name, request.get(name)]);
  const headers = parseInput(uploadHeadersSchema, Object.fromEntries(headerEntries));
  if ((headers['If-Match'] === undefined) === (headers['If-None-Match'] === undefined)) {
    throw new ApiError('precondition_required');
  }
  return { uploadId: headers['Upload-Id'], expectedEtag: headers['If-Match']?.replace(/^W\//, '') ?? null };
}

export function addBackupRoutes(router: IRouter, context: RouteContext): void {
  const { database, authenticator, rateLimiter, subscriptions } = context;
  const backups = new Backups(database);

  router.put('/backup', async (request, response) => {
    const { userId } = await authenticator.requireSession(request);
    const headers = parseUploadHeaders(request);
    await rateLimiter.consume('uploadsPerUser', userId);
    await subscriptions.requirePremium(userId);
    const snapshotJson = await readJsonBytes(request, MAX_SNAPSHOT_BYTES);
    const metadata = await backups.store({ userId, ...headers, snapshotJson });
    response.set('ETag', metadata.etag).json(metadata);
  });

  router.get('/backup', async (request, response) => {
    const { userId } = await authenticator.requireSession(request);
    await rateLimiter.consume('downloadsPerUser', userId);
    const { etag, gzippedResponse } = await backups.getDownload(userId);
    response.type('json').set('ETag', etag).vary('Accept-Encoding');
    if (request.acceptsEncodings('gzip')) {
      response.set('Content-Encoding', 'gzip').send(gzippedResponse);
    } else {
      response.send(await decompress(gzippedResponse, { chunkSize: ZLIB_CHUNK_BYTES }));
    }
  });

  router.get('/backup/metadata', async (request, response) => {
    const { userId } = await authenticator.requireSession(request);
    response.json(await backups.getMetadata(userId));
  });
}
