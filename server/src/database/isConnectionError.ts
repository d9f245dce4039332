import { DatabaseError } from 'pg';

// Connection exceptions, too many connections, and a server that is stopping or starting.
const SQLSTATE_PATTERN = /^(0800.|53300|57P0[123])$/;
const SOCKET_CODE_PATTERN =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;
// pg gives its own errors no code. The last one is a missing Unix socket.
const MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect|connect ENOENT)/;

/** Returns true when `error` or one of its causes means that PostgreSQL is unreachable. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message, cause }: NodeJS.ErrnoException = error;
  if (error instanceof DatabaseError) return SQLSTATE_PATTERN.test(code);
  return (
    SOCKET_CODE_PATTERN.test(code) || MESSAGE_PATTERN.test(message) || isConnectionError(cause)
  );
}
