import { OperatorError } from '../common/operator-error.js';
import { getDriverErrorCode } from './database-errors.js';
import { getDatabaseName } from './database.js';

/** Converts a connection failure into a message that says what to do; returns others unchanged. */
export function explainConnectionError(error: unknown, databaseUrl: string): unknown {
  const { host, username } = new URL(databaseUrl);
  const databaseName = getDatabaseName(databaseUrl);
  switch (getDriverErrorCode(error)) {
    case 'ECONNREFUSED':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
    case 'ETIMEDOUT':
      return new OperatorError(
        `MySQL is unreachable at ${host}. Start it, or set DATABASE_URL to its address.`,
      );
    case 'ER_ACCESS_DENIED_ERROR':
    case 'ER_ACCESS_DENIED_NO_PASSWORD_ERROR':
    case 'ER_DBACCESS_DENIED_ERROR':
      return new OperatorError(
        `MySQL at ${host} refused the user "${username}" for the database "${databaseName}". ` +
          'Create a user as the README shows, and set DATABASE_URL.',
      );
    case 'PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED':
      return new OperatorError(
        `MySQL at ${host} needs TLS for a password login. Append ?ssl={"verifyIdentity":true} to DATABASE_URL.`,
      );
    case 'HANDSHAKE_SSL_ERROR':
      return new OperatorError(
        `The TLS handshake with MySQL at ${host} failed. For a private authority, set NODE_EXTRA_CA_CERTS.`,
      );
    case 'ER_BAD_DB_ERROR':
      return new OperatorError(
        `The database "${databaseName}" does not exist at ${host}. Create it, or set DATABASE_URL.`,
      );
    default:
      return error;
  }
}
