import { parseArgs } from 'node:util';
import { version } from '../../../package.json';
import { OperatorError } from '../operatorError';
import { COMMANDS, type Command } from './commands';

export class UsageError extends OperatorError {}

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
  replace: { type: 'boolean' },
} as const;

const usageOf = (name: string, { argument, canReplace }: Command): string =>
  `${name}${argument ? ` <${argument}>` : ''}${canReplace ? ' [--replace]' : ''}`;

const help = (): string => `Usage: school-check <command>

Commands:
${Object.entries(COMMANDS)
  .map(([name, command]) => `  ${usageOf(name, command).padEnd(28)}${command.summary}`)
  .join('\n')}

Options:
  --replace                   Overwrite the file (backup) or erase the data (restore)
  -h, --help                  Show this text
  -v, --version               Show the version

Settings, from the environment or from .env in the current folder:
  PORT                        8080
  HOST                        127.0.0.1; use 0.0.0.0 to serve the whole network
  DATA_DIR                    ./data, the folder of the embedded database
  DATABASE_URL                Use this PostgreSQL database instead
  DATABASE_POOL_SIZE          10 connections to PostgreSQL
  TRUST_PROXY                 loopback; the reverse proxies to believe, or none`;

export async function runCommandLine(args: string[]): Promise<void> {
  const { values, positionals, tokens } = parseArgs({
    args,
    options: OPTIONS,
    strict: false,
    tokens: true,
  });
  for (const token of tokens) {
    if (token.kind === 'option' && (!Object.hasOwn(OPTIONS, token.name) || token.inlineValue))
      throw new UsageError(`There is no option ${args[token.index]}. See "school-check --help".`);
  }
  const [name, ...given] = positionals;
  if (values.version) return console.log(version);
  if (values.help || name === 'help') return console.log(help());
  if (!name) throw new UsageError(help());

  const command = Object.hasOwn(COMMANDS, name) && COMMANDS[name];
  if (!command) throw new UsageError(`There is no command "${name}". See "school-check --help".`);
  const fits = given.length === (command.argument ? 1 : 0) && given[0] !== '';
  if (!fits || (values.replace && !command.canReplace))
    throw new UsageError(`Usage: school-check ${usageOf(name, command)}`);
  await command.run(given[0] ?? '', values.replace === true);
}
