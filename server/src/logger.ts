import { pino, type DestinationStream, type Logger } from 'pino';
import { ApiError } from './http/api-error.ts';

/**
 * Omits the message of a library's error, which can quote query parameters, recipients, purchase tokens or the
 * request body. The type, code and stack frames identify the fault.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error instanceof DOMException ? error.name : error.constructor.name,
    code: (error as NodeJS.ErrnoException).code,
    message: error instanceof ApiError ? error.message : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4})at .*/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Creates a JSON logger. Log an error under the key `error`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
