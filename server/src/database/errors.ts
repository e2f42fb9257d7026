import { DrizzleQueryError } from 'drizzle-orm';

/** Socket errors, and the SQLSTATEs for connection exceptions, too many connections and shutdown. */
const OUTAGE_CODE_PATTERN = /^(ECONN|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|EPIPE|08|53300|57P0)/;

/** pg and pg-pool raise these errors without a code. */
const OUTAGE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying|Query read timeout|Client has encountered a connection error)/;

const FOREIGN_KEY_VIOLATION = '23503';

function getDriverError(error: unknown): NodeJS.ErrnoException | undefined {
  const driverError = error instanceof DrizzleQueryError ? error.cause : error;
  return driverError instanceof Error ? driverError : undefined;
}

export function isDatabaseOutage(error: unknown): boolean {
  const { code = '', message = '' } = getDriverError(error) ?? {};
  return OUTAGE_CODE_PATTERN.test(code) || OUTAGE_MESSAGE_PATTERN.test(message);
}

/** Every foreign key references `users`, so a violation means that the account was deleted during the request. */
export function isDeletedUserReference(error: unknown): boolean {
  return getDriverError(error)?.code === FOREIGN_KEY_VIOLATION;
}
