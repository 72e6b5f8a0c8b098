// Builds what is stale in dist: both outputs, or those named (`server`, `web`).
import { ensureBuilt } from './output';
import { serverOutput } from './server';
import { webOutput } from './web';

async function main(names: string[]): Promise<void> {
  const outputs = [serverOutput, webOutput];
  const unknown = names.find((name) => !outputs.some((output) => output.name === name));
  if (unknown) throw new Error(`There is no "${unknown}" to build. Name "server" or "web".`);
  for (const output of outputs)
    if (names.length === 0 || names.includes(output.name)) await ensureBuilt(output);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(`The build failed. ${error.message}`);
  process.exitCode = 1;
});
