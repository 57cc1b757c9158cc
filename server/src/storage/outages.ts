/** The ways in which storage fails for a while, as the operating system, SQLite and PostgreSQL name them. */

const NO_ROOM = /^(ENOSPC|EDQUOT|SQLITE_FULL|SQLITE_IOERR_SHMSIZE|53100)$/;
const OUT_OF_REACH =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|SQLITE_BUSY|08...|57P0.|53300)$/;
// The PostgreSQL driver gives these no code.
const CONNECTION_LOST = /^(Connection terminated|Client has encountered a connection error|timeout exceeded when)/;

const codeOf = (error: unknown): string => String((error as { code?: unknown } | undefined)?.code);

export const isDiskFull = (error: unknown): boolean => NO_ROOM.test(codeOf(error));

export const isOutOfReach = (error: unknown): boolean =>
  OUT_OF_REACH.test(codeOf(error)) || (error instanceof Error && CONNECTION_LOST.test(error.message));
