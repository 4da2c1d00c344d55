// How long to wait for PostgreSQL, and which errors mean that it is unavailable.
import { SECOND } from '@twinlatch/rules';

/**
 * Pool options, all below the app's 15 s request timeout. The last three must stay in ascending order:
 * a frozen server loses its row locks before a statement that waits for them is cancelled, and PostgreSQL
 * cancels a slow statement before the client takes the connection for dead.
 */
export const DATABASE_TIMEOUTS = {
  connectionTimeoutMillis: 5 * SECOND,
  idle_in_transaction_session_timeout: 5 * SECOND,
  statement_timeout: 7 * SECOND,
  query_timeout: 8 * SECOND,
};

const UNAVAILABLE_SQLSTATE_PREFIXES = [
  '08', // connection_exception
  '25006', // read_only_sql_transaction, after a failover
  '25P03', // idle_in_transaction_session_timeout
  '40P01', // deadlock_detected, after the retries
  '53', // insufficient_resources
  '55000', // object_not_in_prerequisite_state: the database accepts no connections
  '55P03', // lock_not_available
  '57', // operator_intervention: shutdown or statement_timeout
];
const SOCKET_ERROR_CODE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOSTUNREACH|ENETUNREACH|EAI_AGAIN)/;

// pg gives its own errors no code.
const TIMEOUT_MESSAGE = /^(Connection terminated due to connection timeout|Query read timeout)/;
const NO_CONNECTION_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

/** True if `error` means that PostgreSQL sent no response at all. */
export const isDatabaseTimeout = (error) => TIMEOUT_MESSAGE.test(error.message);

/** True if `error` is transient, so that the same request can succeed later. */
export const isDatabaseUnavailable = (error) =>
  isDatabaseTimeout(error) ||
  NO_CONNECTION_MESSAGE.test(error.message) ||
  SOCKET_ERROR_CODE.test(error.code) ||
  // A stopped server's Unix socket fails with ENOENT.
  error.syscall === 'connect' ||
  UNAVAILABLE_SQLSTATE_PREFIXES.some((prefix) => String(error.code).startsWith(prefix));
