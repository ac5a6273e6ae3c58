import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const require = createRequire(import.meta.url);

export const APP = fileURLToPath(new URL('../..', import.meta.url));

export const readText = (...path) =>
  readFileSync(resolve(APP, ...path), 'utf8');

export const packageFolder = name =>
  dirname(require.resolve(`${name}/package.json`));

/** Runs a program in the app's folder and answers what it printed. */
export async function run(program, args) {
  const options = { cwd: APP, maxBuffer: 256 * 1024 * 1024 };
  return (await promisify(execFile)(program, args, options)).stdout;
}

export const runReactNative = (script, args) =>
  run(process.execPath, [
    resolve(packageFolder('react-native'), script),
    ...args,
  ]);

let linked;

/** The libraries that autolinking finds, as Gradle and CocoaPods ask for them. */
export const linkedLibraries = () =>
  (linked ??= runReactNative('cli.js', ['config']).then(
    json => JSON.parse(json).dependencies,
  ));
