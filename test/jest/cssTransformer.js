// Compiles global.css with the native NativeWind pipeline, so that className resolves to styles.
const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const { existsSync, readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const ROOT_DIRECTORY = join(__dirname, '../..');
const INPUT_FILES = ['App.tsx', 'global.css', 'package-lock.json', 'tailwind.config.ts'];
const INPUT_DIRECTORIES = ['components', 'contexts', 'hooks', 'navigation', 'screens', 'theme'];

function listSourceFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter(name => /(?<!\.test)\.tsx?$/.test(name))
    .map(name => join(directory, name));
}

function resolveExistingPaths(names) {
  return names.map(name => join(ROOT_DIRECTORY, name)).filter(path => existsSync(path));
}

/** The output depends on every file that Tailwind scans for class names. */
function getCacheKey() {
  const hash = createHash('sha1');
  const sourcePaths = resolveExistingPaths(INPUT_DIRECTORIES).flatMap(listSourceFiles);
  for (const path of [...resolveExistingPaths(INPUT_FILES), ...sourcePaths]) {
    hash.update(readFileSync(path));
  }
  return hash.digest('hex');
}

function compileStyles(_source, path) {
  const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', path],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, NATIVEWIND_OS: 'ios' }, stdio: 'pipe' },
  );
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  return {
    code: `require('react-native-css-interop/dist/runtime/native/styles').injectData(${JSON.stringify(styles)});`,
  };
}

module.exports = { getCacheKey, process: compileStyles };
