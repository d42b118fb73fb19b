import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '..');
export const CACHE_DIRECTORY = path.resolve(PREVIEW_DIRECTORY, '../../.cache');

/** Without the closures that this Babel plugin records, animated styles never update. */
function createWorkletsPlugin(id: RegExp, code: RegExp): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id, code },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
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
        return { code: result!.code!, map: JSON.stringify(result!.map) };
      },
    },
  };
}

/** A production build, unless NODE_ENV is `development`. */
export function createViteConfig(outputDirectory: string): InlineConfig {
  const isDevelopment = process.env.NODE_ENV === 'development';
  return {
    configFile: false,
    root: PREVIEW_DIRECTORY,
    cacheDir: path.join(CACHE_DIRECTORY, 'vite'),
    logLevel: 'error',
    define: { __DEV__: isDevelopment, global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      // Only libraries have .web files.
      extensions: ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'],
    },
    oxc: { jsx: { runtime: 'automatic' } },
    // Babel is slow, so it sees only the files that can define a worklet.
    plugins: [
      createWorkletsPlugin(
        /\.tsx?$/,
        /react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|'worklet'/,
      ),
      createWorkletsPlugin(
        /react-native-(gesture-handler|keyboard-controller)\/.*\.js$/,
        /\buse(Animated\w+|DerivedValue)\(/,
      ),
    ],
    build: {
      outDir: outputDirectory,
      emptyOutDir: false,
      // Unminified, so that a failed test's stack trace names the function.
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        // React Native libraries publish JSX in .js files.
        moduleTypes: { '.js': 'jsx' },
        output: { entryFileNames: '[name].js', chunkFileNames: '[name].js' },
      },
    },
  };
}
