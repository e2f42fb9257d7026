import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { and, eq, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../database/database.ts';
import { createRowLoader } from '../database/row-loader.ts';
import { backups } from '../database/schema.ts';
import { ApiError } from '../http/api-error.ts';
import { parseJson } from '../http/request-body.ts';
import { snapshotSchema, type BackupMetadata } from './contract.ts';

const compress = promisify(gzip);

/** Larger than zlib's 16 KiB default, which takes one thread pool round trip per chunk. */
export const ZLIB_CHUNK_BYTES = 1024 * 1024;

export type Upload = {
  userId: string;
  uploadId: string;
  /** The etag of the backup to replace, or null if no backup may exist. */
  expectedEtag: string | null;
  snapshotJson: Buffer;
};

function describeUpload({ uploadId, snapshotJson }: Upload): BackupMetadata {
  const snapshot = parseJson(snapshotJson);
  if (!z.validate(snapshotSchema, snapshot)) {
    throw new ApiError('invalid_request', {
      message: 'Expected a positive integer at formatVersion and an array at data.blocks.',
    });
  }
  // A repeated upload keeps its etag, so the order in which a request and its retry arrive does not matter.
  const digest = createHash('sha256').update(uploadId).update(snapshotJson).digest('base64url');
  return {
    etag: `"${digest}"`,
    lastBackupAt: Date.now(),
    blockCount: snapshot.data.blocks.length,
    formatVersion: snapshot.formatVersion,
  };
}

/** Embeds `snapshotJson`, which must be valid JSON, in the response object without serialising it again. */
function buildResponseJson(metadata: BackupMetadata, snapshotJson: Buffer): Buffer {
  const openObject = JSON.stringify(metadata).slice(0, -1);
  return Buffer.concat([Buffer.from(`${openObject},"snapshot":`), snapshotJson, Buffer.from('}')]);
}

export class Backups {
  private readonly metadataLoader;

  constructor(private readonly database: Database) {
    const { userId, etag, lastBackupAt, blockCount, formatVersion } = backups;
    const query = database
      .select({ userId, metadata: { etag, lastBackupAt, blockCount, formatVersion } })
      .from(backups)
      .where(sql`${userId} = ANY(${sql.placeholder('userIds')})`)
      .prepare('find_backup_metadata');
    this.metadataLoader = createRowLoader(
      (userIds) => query.execute({ userIds }),
      (row) => row.userId,
    );
  }

  /** Validates and stores the snapshot. One statement checks the precondition and writes, so concurrent uploads conflict. */
  async store(upload: Upload): Promise<BackupMetadata> {
    const { userId, uploadId, expectedEtag, snapshotJson } = upload;
    const metadata = describeUpload(upload);
    const gzippedResponse = await compress(buildResponseJson(metadata, snapshotJson), { chunkSize: ZLIB_CHUNK_BYTES });
    const columns = { ...metadata, uploadId, gzippedResponse };
    const isRetry = eq(backups.uploadId, uploadId);

    const { rowCount } =
      expectedEtag === null
        ? await this.database
            .insert(backups)
            .values({ userId, ...columns })
            .onConflictDoUpdate({
              target: backups.userId,
              set: { ...metadata, gzippedResponse: sql`excluded.gzipped_response` },
              setWhere: isRetry,
            })
        : await this.database
            .update(backups)
            .set(columns)
            .where(and(eq(backups.userId, userId), or(eq(backups.etag, expectedEtag), isRetry)));

    if (rowCount === 0) throw new ApiError('backup_conflict');
    return metadata;
  }

  async getMetadata(userId: string): Promise<BackupMetadata> {
    const row = await this.metadataLoader.load(userId);
    if (!row) throw new ApiError('backup_not_found');
    return row.metadata;
  }

  async getStoredByteCount(userId: string): Promise<number> {
    const [row] = await this.database
      .select({ byteCount: sql<number>`octet_length(${backups.gzippedResponse})` })
      .from(backups)
      .where(eq(backups.userId, userId));
    if (!row) throw new ApiError('backup_not_found');
    return row.byteCount;
  }

  async getDownload(userId: string): Promise<{ etag: string; gzippedResponse: Buffer }> {
    const [download] = await this.database
      .select({ etag: backups.etag, gzippedResponse: backups.gzippedResponse })
      .from(backups)
      .where(eq(backups.userId, userId));
    if (!download) throw new ApiError('backup_not_found');
    return download;
  }
}
