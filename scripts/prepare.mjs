// npm runs this to make the package, from a checkout or a git URL, but also after a plain install.
import { spawnSync } from 'node:child_process';

const { npm_command: command, npm_config_global: global, INIT_CWD: startedIn } = process.env;
const plainInstall =
  ['install', 'ci'].includes(command) && global !== 'true' && startedIn === process.cwd();

if (!plainInstall) {
  const { status } = spawnSync('npm run --silent --global=false build', {
    shell: true,
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
}
