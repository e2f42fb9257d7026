import { finished } from 'node:stream';
import type { Response } from 'express';

/** Resolves once the response is sent or the client has disconnected. */
export function waitForClose(response: Response): Promise<void> {
  return new Promise((resolve) => finished(response, () => resolve()));
}
