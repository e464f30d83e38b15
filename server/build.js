import { cp, readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const manifest = JSON.parse(await readFile('package.json', 'utf8'));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/admin.ts', 'src/trainer.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  splitting: true,
  sourcemap: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // @kikir/common is TypeScript source, so it is the one dependency to bundle.
  external: Object.keys(manifest.dependencies).filter(
    name => name !== '@kikir/common',
  ),
});

// The files that src/assetPaths.ts resolves at run time.
await cp('src/db/migrations', 'dist/db/migrations', { recursive: true });
