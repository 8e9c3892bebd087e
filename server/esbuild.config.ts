import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: { main: 'src/main.ts', office: 'src/cli/main.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The domain workspace exports TypeScript source, so it is the only dependency that is bundled.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@tonkla/domain'),
});
