import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  JSON_BODY_ERRORS,
} from '../http/contract.ts';

export const MEBIBYTE = 1024 * 1024;
export const MAX_SNAPSHOT_BYTES = 64 * MEBIBYTE;

export const snapshotSchema = z
  .object({
    formatVersion: z.int32().min(1).describe('Version of the format of `data`.'),
    data: z.looseObject({ blocks: z.array(z.unknown()).describe('Its length becomes `blockCount`.') }),
  })
  .meta({ id: 'Snapshot', description: 'The app defines the contents. The server checks only this envelope.' });

export const uploadHeadersSchema = z.object({
  'Upload-Id': z
    .string()
    .regex(/^[\w-]{16,64}$/)
    .describe(
      'A random id such as a UUID. Persist it before sending and reuse it until a response arrives. If the stored ' +
        'backup came from this id, the precondition counts as met and this body is stored, even if it has changed.',
    ),
  'If-Match': z
    .string()
    .regex(/^(W\/)?"[!#-~]{1,128}"$/)
    .optional()
    .describe('The `etag` of the backup to replace, with its quotes. A `W/` prefix added by a proxy is ignored.'),
  'If-None-Match': z.literal('*').optional().describe('For the first upload: succeeds only if there is no backup.'),
});

const backupMetadataSchema = z
  .object({
    etag: z.string().describe('Opaque version, with its quotes. Send it unchanged as If-Match.'),
    lastBackupAt: z.int().describe('Time of the upload, in epoch milliseconds.'),
    blockCount: z.int().describe('Length of `data.blocks`.'),
    formatVersion: z.int().describe('`formatVersion` of the snapshot.'),
  })
  .meta({ id: 'BackupMetadata' });

export type BackupMetadata = z.infer<typeof backupMetadataSchema>;

const backupSchema = backupMetadataSchema
  .extend({ snapshot: snapshotSchema })
  .meta({ id: 'Backup', description: '`snapshot` is the uploaded JSON text, byte for byte.' });

const etagHeaderSchema = z.object({
  ETag: z.string().describe('Equals `etag` in the body. Prefer the body, which proxies do not rewrite.'),
});

export const backupPaths: ZodOpenApiPathsObject = {
  '/backup': {
    put: {
      operationId: 'uploadBackup',
      summary: 'Store the snapshot',
      description:
        'Requires premium, and either If-Match or If-None-Match. The body is UTF-8 JSON, plain or with ' +
        `Content-Encoding: gzip, of at most ${MAX_SNAPSHOT_BYTES / MEBIBYTE} MiB after decompression. ` +
        'After a 412, GET /backup/metadata describes the stored backup and gives the `etag` that overwrites it.',
      security: BEARER_SECURITY,
      requestParams: { header: uploadHeadersSchema },
      requestBody: describeJsonBody(snapshotSchema),
      responses: {
        200: { ...describeJsonResponse('The snapshot is stored.', backupMetadataSchema), headers: etagHeaderSchema },
        ...describeErrors(
          ...JSON_BODY_ERRORS,
          'unauthorized',
          'premium_required',
          'backup_conflict',
          'precondition_required',
          'rate_limited',
          'server_busy',
          'store_unavailable',
        ),
      },
    },
    get: {
      operationId: 'downloadBackup',
      summary: 'Download the snapshot',
      description:
        'Requires only the account. The response has Content-Encoding: gzip when Accept-Encoding allows it. ' +
        'It is never cacheable and never 304.',
      security: BEARER_SECURITY,
      responses: {
        200: { ...describeJsonResponse('The stored backup.', backupSchema), headers: etagHeaderSchema },
        ...describeErrors('unauthorized', 'backup_not_found', 'rate_limited', 'server_busy'),
      },
    },
  },
  '/backup/metadata': {
    get: {
      operationId: 'getBackupMetadata',
      summary: 'Describe the backup without downloading it',
      description: 'Requires only the account.',
      security: BEARER_SECURITY,
      responses: {
        200: describeJsonResponse('The metadata of the stored backup.', backupMetadataSchema),
        ...describeErrors('unauthorized', 'backup_not_found'),
      },
    },
  },
};
