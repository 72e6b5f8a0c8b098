export interface DatabaseError {
  code: string;
  constraint?: string;
}

/** The server's own error, from under Drizzle's wrapper if it has one. */
export function databaseErrorOf(error: unknown): DatabaseError | undefined {
  if (!(error instanceof Error)) return undefined;
  return 'severity' in error && 'code' in error
    ? (error as DatabaseError)
    : databaseErrorOf(error.cause);
}

export const violates = (error: unknown, constraint: string): boolean =>
  databaseErrorOf(error)?.constraint === constraint;
