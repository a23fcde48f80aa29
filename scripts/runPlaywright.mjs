// Usage: runPlaywright.mjs <default projects, comma-separated> [Playwright arguments]
// Playwright adds up its --project options, so the defaults apply only when none is given.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const [defaultProjects, ...args] = process.argv.slice(2);
const projectArgs = args.some(arg => arg.startsWith('--project'))
  ? []
  : defaultProjects.split(',').map(name => `--project=${name}`);
const cliPath = createRequire(import.meta.url).resolve('@playwright/test/cli');

const { status } = spawnSync(process.execPath, [cliPath, 'test', ...args, ...projectArgs], {
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
