import { databaseErrorOf } from '../db/errors';
import { errorDetails } from '../errorDetails';
import { OperatorError } from '../operatorError';
import { Refusal } from '../refusal';

const INSUFFICIENT_PRIVILEGE = '42501';
// Out of resources, bad definitions and system errors: these messages name objects, never values.
const SAFE_TO_QUOTE = /^(53|42|58)/;

function listenProblem({ code, port }: NodeJS.ErrnoException & { port?: number }): string {
  if (code === 'EADDRINUSE')
    return `Port ${port} is already in use. Stop the program that has it, or set a different PORT.`;
  if (code === 'EACCES') return `This user may not use port ${port}. Set a PORT above 1023.`;
  return `HOST is not an address of this computer (${code}). Use 127.0.0.1, or 0.0.0.0 for the whole network.`;
}

/** What the operator is told of an error. It may end up in a log, so it quotes no data. */
export function explain(error: unknown): string {
  if (error instanceof OperatorError) return error.message;
  if (error instanceof Refusal) return error.failure.message;

  const refused = databaseErrorOf(error) as (Error & { code: string }) | undefined;
  if (refused?.code === INSUFFICIENT_PRIVILEGE)
    return `PostgreSQL says: ${refused.message}. The user in DATABASE_URL must own the database and have CREATEROLE.`;
  if (refused && SAFE_TO_QUOTE.test(refused.code)) return `The database says: ${refused.message}.`;

  if (error instanceof Error && 'syscall' in error) {
    const listening = ['listen', 'getaddrinfo'].includes(String(error.syscall));
    return listening ? listenProblem(error as NodeJS.ErrnoException) : error.message;
  }
  return `Unexpected error: ${JSON.stringify(errorDetails(error), null, 2)}`;
}
