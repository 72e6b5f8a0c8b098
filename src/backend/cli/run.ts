import { explain } from './explain';
import { runCommandLine, UsageError } from './usage';

// Whatever this program writes holds children's data.
process.umask(0o077);

function fail(error: unknown): never {
  console.error(explain(error));
  process.exit(error instanceof UsageError ? 2 : 1);
}

// Node's own report would print the error's message, which may quote a query's values.
process.on('uncaughtException', fail);

runCommandLine(process.argv.slice(2)).then(() => process.exit(0), fail);
