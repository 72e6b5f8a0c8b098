import { databaseErrorOf } from './db/errors';

/** What may be logged of an error. Its message is left out: those quote queries and their values. */
export function errorDetails(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = databaseErrorOf(error) ?? {};
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length);
  return {
    type: error.constructor.name,
    code: code ?? (error as NodeJS.ErrnoException).code,
    constraint,
    frames: frames?.split('\n').filter((frame) => frame.startsWith('    at ')),
  };
}
