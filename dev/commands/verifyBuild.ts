// Checks through their source maps that the release bundles hold nothing from dev/, test/ or bench/.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_PHONE_BUNDLE_BYTES = 8_000_000;
const TOOLING_PATTERN = /(^|\/)(dev|test|bench)\/|\.test\./;

const BUILDS = [
  { directory: 'dist/_expo/static/js/ios', entrySource: 'platform/device/index.ts', maxBytes: MAX_PHONE_BUNDLE_BYTES },
  {
    directory: 'dist/_expo/static/js/android',
    entrySource: 'platform/device/index.ts',
    maxBytes: MAX_PHONE_BUNDLE_BYTES,
  },
  { directory: 'server/dist', entrySource: 'main.ts', maxBytes: Infinity },
];

for (const { directory, entrySource, maxBytes } of BUILDS) {
  const mapNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.map'));
  if (mapNames.length === 0) throw new Error(`${directory} has no source map`);

  for (const mapName of mapNames) {
    const bundlePath = path.join(directory, path.basename(mapName, '.map'));
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
    const ownSources = sources.filter((source) => !source.includes('node_modules/'));
    const toolingSources = ownSources.filter((source) => TOOLING_PATTERN.test(source));
    const { size } = statSync(bundlePath);

    if (!ownSources.some((source) => source.endsWith(entrySource)))
      throw new Error(`${bundlePath} lacks ${entrySource}`);
    if (toolingSources.length > 0) throw new Error(`${bundlePath} contains ${toolingSources.join(', ')}`);
    if (size > maxBytes) throw new Error(`${bundlePath} has ${size} bytes; the limit is ${maxBytes}`);
    console.log(`${bundlePath}: ${(size / 1e6).toFixed(2)} MB, ${ownSources.length} project files, none from dev/`);
  }
}
