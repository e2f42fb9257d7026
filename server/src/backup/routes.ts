import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { IRouter, Request } from 'express';
import type { RouteContext } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { parseInput, readJsonBytes } from '../http/request-body.ts';
import { waitForClose } from '../http/response-close.ts';
import { Backups, ZLIB_CHUNK_BYTES, type Upload } from './backups.ts';
import { MAX_SNAPSHOT_BYTES, uploadHeadersSchema } from './contract.ts';
import { TransferLimiter } from './transfer-limiter.ts';

const decompress = promisify(gunzip);

function parseUploadHeaders(request: Request): Pick<Upload, 'uploadId' | 'expectedEtag'> {
  const headerEntries = Object.keys(uploadHeadersSchema.shape).map((name) => [name, request.get(name)]);
  const headers = parseInput(uploadHeadersSchema, Object.fromEntries(headerEntries));
  if ((headers['If-Match'] === undefined) === (headers['If-None-Match'] === undefined)) {
    throw new ApiError('precondition_required');
  }
  return { uploadId: headers['Upload-Id'], expectedEtag: headers['If-Match']?.replace(/^W\//, '') ?? null };
}

/** The size of a compressed or chunked body is unknown until it is read, so it counts as the maximum. */
function getUploadByteCount({ headers }: Request): number {
  const length = headers['content-encoding'] === undefined ? headers['content-length'] : undefined;
  return Math.min(Number(length ?? Infinity), MAX_SNAPSHOT_BYTES);
}

export function addBackupRoutes(router: IRouter, context: RouteContext): void {
  const { database, authenticator, rateLimiter, subscriptions, maxTransferBytes } = context;
  const backups = new Backups(database);
  const transferLimiter = new TransferLimiter(maxTransferBytes);

  router.put('/backup', async (request, response) => {
    const { userId } = await authenticator.requireSession(request);
    const headers = parseUploadHeaders(request);
    await rateLimiter.consume('uploadsPerUser', userId);
    await subscriptions.requirePremium(userId);
    await transferLimiter.runWithReservation(userId, getUploadByteCount(request), async () => {
      const snapshotJson = await readJsonBytes(request, MAX_SNAPSHOT_BYTES);
      const metadata = await backups.store({ userId, ...headers, snapshotJson });
      response.set('ETag', metadata.etag).json(metadata);
    });
  });

  router.get('/backup', async (request, response) => {
    const { userId } = await authenticator.requireSession(request);
    await rateLimiter.consume('downloadsPerUser', userId);
    const acceptsGzip = request.acceptsEncodings('gzip') !== false;
    const storedByteCount = await backups.getStoredByteCount(userId);
    const byteCount = acceptsGzip ? storedByteCount : MAX_SNAPSHOT_BYTES;
    await transferLimiter.runWithReservation(userId, byteCount, async () => {
      const { etag, gzippedResponse } = await backups.getDownload(userId);
      response.type('json').set('ETag', etag).vary('Accept-Encoding');
      if (acceptsGzip) {
        response.set('Content-Encoding', 'gzip').send(gzippedResponse);
      } else {
        response.send(await decompress(gzippedResponse, { chunkSize: ZLIB_CHUNK_BYTES }));
      }
      await waitForClose(response);
    });
  });

  router.get('/backup/metadata', async (request, response) => {
    const { userId } = await authenticator.requireSession(request);
    response.json(await backups.getMetadata(userId));
  });
}
