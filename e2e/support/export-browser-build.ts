import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { BUILD_DIRECTORY, ROOT_DIRECTORY } from './paths';

const SOURCE_DIRECTORIES = ['src', 'dev', 'assets', 'modules'];
const IGNORED_FILE_PATTERN = /^dev[/\\](dist|\.expo|node_modules)|\.test\.tsx?$/;
const HASH_FILE = path.join(BUILD_DIRECTORY, 'source-hash.txt');

function listSourceFiles(): string[] {
  return SOURCE_DIRECTORIES.filter((directory) => existsSync(path.join(ROOT_DIRECTORY, directory)))
    .flatMap((directory) =>
      readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' }).map(
        (file) => path.join(directory, file),
      ),
    )
    .filter((file) => !IGNORED_FILE_PATTERN.test(file))
    .filter((file) => statSync(path.join(ROOT_DIRECTORY, file)).isFile())
    .sort();
}

function hashSources(): string {
  const hash = createHash('sha256');
  for (const file of [
    'package-lock.json',
    path.relative(ROOT_DIRECTORY, __filename),
    ...listSourceFiles(),
  ]) {
    hash.update(file).update(readFileSync(path.join(ROOT_DIRECTORY, file)));
  }
  return hash.digest('hex');
}

/** Exports the dev entry point for the browser, unless the last export has the same sources. */
export default function exportBrowserBuild() {
  const sourceHash = hashSources();
  if (existsSync(HASH_FILE) && readFileSync(HASH_FILE, 'utf8') === sourceHash) {
    return;
  }
  const expoCli = require.resolve('expo/bin/cli');
  // A development bundle keeps React's warnings, which fail a test.
  execFileSync(process.execPath, [expoCli, 'export', '--platform', 'web', '--dev', '--no-minify'], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  writeFileSync(HASH_FILE, sourceHash);
}
