// Checks the iOS and Android builds as far as is possible without either SDK.
import { rmSync } from 'node:fs';
import { checkBundle } from './native/bundle.mjs';
import { checkAutolinking, checkCodegen } from './native/linking.mjs';
import { checkAndroidProject, checkIosProject } from './native/projects.mjs';

const OUTPUT_DIRECTORY = 'dist/native';

/** Each check resolves to a list of problems. */
const CHECKS = {
  'ios project': checkIosProject,
  'android project': checkAndroidProject,
  'ios autolinking': () => checkAutolinking('ios'),
  'android autolinking': () => checkAutolinking('android'),
  'ios codegen': () => checkCodegen('ios', OUTPUT_DIRECTORY),
  'android codegen': () => checkCodegen('android', OUTPUT_DIRECTORY),
  'ios bundle': () => checkBundle('ios', OUTPUT_DIRECTORY),
  'android bundle': () => checkBundle('android', OUTPUT_DIRECTORY),
};

const nameFilter = process.argv[2] ?? '';
const selectedChecks = Object.entries(CHECKS).filter(([name]) => name.includes(nameFilter));
if (selectedChecks.length === 0) throw new Error(`No check name contains "${nameFilter}"`);

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

// In sequence, because concurrent bundles corrupt NativeWind's shared cache.
for (const [name, runCheck] of selectedChecks) {
  const problems = await runCheck();
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const problem of problems) console.error(`  ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
