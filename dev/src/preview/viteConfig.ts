import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';
import { CACHE_DIRECTORY, REPOSITORY_ROOT } from '../paths';

const WEB_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/web');
export const BUILD_DIRECTORY = path.join(CACHE_DIRECTORY, 'preview');

// The `.web.*` files are those of libraries. The app has none.
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

/** react-native-actions-sheet publishes JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Without this Babel plugin, gesture callbacks run but animated styles never update. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'kikir:worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /\/(mobile\/src|react-native-(actions-sheet|keyboard-controller|zoom-toolkit))\/.*\.[jt]sx?$/,
        code: /worklet|react-native-(reanimated|gesture-handler)/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          cwd: REPOSITORY_ROOT,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export function createViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  return {
    mode,
    configFile: false,
    root: WEB_DIRECTORY,
    cacheDir: path.join(REPOSITORY_ROOT, 'node_modules/.vite'),
    logLevel: 'error',
    plugins: [createWorkletsPlugin(), react()],
    define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [createWorkletsPlugin()],
        resolve: { extensions: EXTENSIONS },
      },
    },
    build: {
      outDir: BUILD_DIRECTORY,
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map(page =>
          path.join(WEB_DIRECTORY, page),
        ),
        moduleTypes: MODULE_TYPES,
      },
    },
  };
}
