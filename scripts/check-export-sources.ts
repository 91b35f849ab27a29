// Usage: tsx scripts/check-export-sources.ts <output directory of `expo export --source-maps`>
// Fails unless the iOS and Android bundles were built from src/ and from nothing in dev/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const [outputDirectory = 'dist'] = process.argv.slice(2);

function listBundleSources(platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources)
    .filter((source) => !source.includes('node_modules'));
}

for (const platform of ['ios', 'android']) {
  const sources = listBundleSources(platform);
  const devSources = sources.filter((source) => /^\/?(dev|e2e|jest|server)\//.test(source));
  assert(
    sources.some((source) => /^\/?src\//.test(source)),
    `The ${platform} bundle has no file of src/`,
  );
  assert.deepEqual(devSources, [], `The ${platform} bundle has development files`);
  console.log(`${platform}: ${sources.length} project files, none from dev/`);
}
