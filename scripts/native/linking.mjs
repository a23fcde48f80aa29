import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function runNode(...args) {
  return execFileSync(process.execPath, args, { encoding: 'utf8', stdio: 'pipe' });
}

function runAutolinking(command, platform) {
  const cliPath = 'node_modules/expo/bin/autolinking';
  return JSON.parse(runNode(cliPath, command, '--platform', platform, '--json'));
}

function listDependencies() {
  return Object.keys(readJson('package.json').dependencies);
}

/** Reports each dependency and local module that has native code and is not linked. */
export function checkAutolinking(platform) {
  const expoModules = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform).modules;
  const linkedNames = new Set([
    ...Object.keys(runAutolinking('react-native-config', platform).dependencies),
    ...expoModules.map(module => module.packageName),
  ]);
  const expectedNames = [
    ...listDependencies().filter(name => existsSync(path.join('node_modules', name, platform))),
    ...readdirSync('modules').filter(name => existsSync(path.join('modules', name, platform))),
  ];
  return expectedNames
    .filter(name => !linkedNames.has(name))
    .map(name => `${name} has ${platform} code that is not linked`);
}

/** Runs React Native's codegen and reports each library specification without output. */
export function checkCodegen(platform, outputDirectory) {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
  const scriptPath = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  runNode(scriptPath, '-p', '.', '-t', platform, '-o', codegenDirectory);

  const generatedPaths = readdirSync(codegenDirectory, { recursive: true });
  return listDependencies()
    .map(name => readJson(path.join('node_modules', name, 'package.json')).codegenConfig)
    .filter(config => config?.name && !config.includesGeneratedCode)
    .filter(config => !generatedPaths.some(generatedPath => generatedPath.includes(config.name)))
    .map(config => `Codegen produced nothing for ${config.name}`);
}
