// Writes a static preview to dist/preview. "expo export" has no entry option, and "export:embed"
// drops extracted CSS, so Tailwind runs separately.
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist/preview';

function runNode(...args) {
  const env = { ...process.env, NATIVEWIND_OS: 'web' };
  execFileSync(process.execPath, args.flat(), { stdio: 'inherit', env });
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
cpSync('dev/public', OUTPUT_DIRECTORY, { recursive: true });
runNode(
  ['scripts/expo.mjs', 'export:embed'],
  ['--platform', 'web'],
  ['--dev', 'false'],
  ['--minify', 'false'],
  ['--entry-file', 'dev/index.tsx'],
  ['--bundle-output', `${OUTPUT_DIRECTORY}/index.js`],
  ['--assets-dest', OUTPUT_DIRECTORY],
);
runNode(
  'node_modules/tailwindcss/lib/cli.js',
  ['--input', 'global.css'],
  ['--output', `${OUTPUT_DIRECTORY}/index.css`],
);

const html = readFileSync('dev/public/index.html', 'utf8')
  .replace(/\/dev\/index\.bundle[^"]*/, '/index.js')
  .replace('</head>', '<link rel="stylesheet" href="/index.css" /></head>');
writeFileSync(`${OUTPUT_DIRECTORY}/index.html`, html);
