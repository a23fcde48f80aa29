import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire, SourceMap } from 'node:module';
import path from 'node:path';
import { findUnsupportedBuiltIns } from './hermesBuiltIns.mjs';

const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|e2e|bench)\/|^(?!node_modules\/).*\.test\.tsx?$/;
/** Libraries that test for the built-in first, and have a fallback. */
const GUARDED_USES = [{ directory: 'node_modules/react-hook-form/', name: 'crypto.randomUUID' }];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function createBundle(platform, bundlePath) {
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  const options = {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.ts',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': path.dirname(bundlePath),
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync(process.execPath, ['scripts/expo.mjs', 'export:embed', ...flags], {
    encoding: 'utf8',
  });
}

/** Uses the flags of a release build, which moves debug information to a source map. */
function compileBytecode(bundlePath, bytecodePath) {
  const require = createRequire(import.meta.url);
  const packagePath = require.resolve('hermes-compiler/package.json');
  const hermesc = path.join(path.dirname(packagePath), 'hermesc', HERMESC_PATHS[process.platform]);
  const flags = ['-w', '-O', '-output-source-map', '-emit-binary', '-out', bytecodePath];
  execFileSync(hermesc, [...flags, bundlePath], { encoding: 'utf8' });
}

/** Converts a source map entry to a POSIX path relative to the project. */
function normalizeSource(source) {
  return source.replace(process.cwd(), '').replaceAll('\\', '/').replace(/^\//, '');
}

function listDevelopmentSources(sourceMap) {
  return sourceMap.payload.sources
    .map(normalizeSource)
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map(source => `${source} is development code`);
}

function listUnsupportedUses(code, sourceMap) {
  return findUnsupportedBuiltIns(code).flatMap(({ name, line, column }) => {
    const { originalSource, originalLine } = sourceMap.findEntry(line - 1, column);
    const source = normalizeSource(originalSource);
    const isGuarded = GUARDED_USES.some(
      use => use.name === name && source.startsWith(use.directory),
    );
    return isGuarded ? [] : `${source}:${originalLine + 1} uses ${name}, which Hermes lacks`;
  });
}

export function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, platform, 'main.js');
  const bytecodePath = path.join(outputDirectory, platform, 'main.hbc');
  createBundle(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const sourceMap = new SourceMap(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  const problems = [
    ...listDevelopmentSources(sourceMap),
    ...listUnsupportedUses(readFileSync(bundlePath, 'utf8'), sourceMap),
  ];

  const { size } = statSync(bytecodePath);
  console.log(`${bytecodePath}: ${(size / 1e6).toFixed(2)} MB`);
  if (size >= MAX_BYTECODE_BYTES) {
    problems.push(`Bytecode size ${size} is not below MAX_BYTECODE_BYTES ${MAX_BYTECODE_BYTES}`);
  }
  return problems;
}
