// npm runs this to make the package, from a checkout or a git URL, but also after a plain install.
import { spawnSync } from 'node:child_process';

const command = process.env.npm_command;
const isGlobal = process.env.npm_config_global === 'true';
const plainInstall =
  ['install', 'ci'].includes(command) && !isGlobal && process.env.INIT_CWD === process.cwd();

// For a global install from git, npm links a temporary clone, deletes it, and reports success.
const inGitClone = process.env._PACOTE_NO_PREPARE_ !== undefined;

if (inGitClone && isGlobal) {
  console.error(
    'npm cannot install this globally from git. Run "npm pack <git URL>", then "npm install --global" on the file that it makes.',
  );
  process.exitCode = 1;
} else if (!plainInstall) {
  const { status } = spawnSync('npm run --silent --global=false build', {
    shell: true,
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
}
