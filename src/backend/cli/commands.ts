import { fileURLToPath } from 'node:url';
import { backUp, changeAccount, restore } from './operate';
import { loadEnvironment, readAddress, readSettings, type Settings } from './settings';

// Relative to the built program, dist/server.
const webDir = fileURLToPath(new URL('../web', import.meta.url));

const settings = (): Settings => readSettings(loadEnvironment());

export interface Command {
  summary: string;
  /** What its one argument is, if it takes one. */
  argument?: string;
  canReplace?: boolean;
  run(argument: string, replace: boolean): Promise<void>;
}

export const COMMANDS: Record<string, Command> = {
  serve: {
    summary: 'Serve the API and the web app, and run the jobs',
    async run() {
      const checked = settings();
      await (await import('./serve')).serve(checked, webDir);
    },
  },
  demo: {
    summary: 'Serve a throwaway school with made-up history',
    async run() {
      const address = readAddress(loadEnvironment());
      await (await import('../demo')).runDemo({ ...address, webDir });
      // It serves until the process is ended.
      await new Promise(() => {});
    },
  },
  backup: {
    summary: 'Save all data to a file, even while the server runs',
    argument: 'file',
    canReplace: true,
    run: (file, replace) => backUp(settings(), file, replace),
  },
  restore: {
    summary: 'Load a backup into an empty database',
    argument: 'file',
    canReplace: true,
    run: (file, replace) => restore(settings(), file, replace),
  },
  'reset-account': {
    summary: 'Issue a password-reset code for any account',
    argument: 'email',
    run: (email) => changeAccount(settings(), 'reset-account', email),
  },
  'make-admin': {
    summary: 'Make a teacher an admin of their school',
    argument: 'email',
    run: (email) => changeAccount(settings(), 'make-admin', email),
  },
};
