export class SnapshotError extends Error {
  constructor(
    readonly code: 'invalid' | 'newerFormat',
    detail: string,
  ) {
    super(`Snapshot refused with code "${code}": ${detail}`);
  }
}
