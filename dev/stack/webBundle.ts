import { readFile } from 'node:fs/promises';
import { transformAsync } from '@babel/core';
import type { BuildOptions, Plugin } from 'esbuild';

/** Gesture and animation callbacks need the same Babel step as on the phone. */
const worklets: Plugin = {
  name: 'worklets',
  setup(build) {
    build.onLoad({ filter: /\.tsx?$/ }, async ({ path }) => {
      const source = await readFile(path, 'utf8');
      if (!/from 'react-native-(reanimated|gesture-handler)'/.test(source)) {
        return null;
      }
      const result = await transformAsync(source, {
        filename: path,
        configFile: false,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { contents: result?.code ?? '', loader: 'tsx' };
    });
  },
};

/** The browser preview. Its one rule: `react-native` is `react-native-web`. */
export const webBundle = (
  entry: string,
  outfile: string,
  mode: 'development' | 'production',
) =>
  ({
    entryPoints: [entry],
    outfile,
    bundle: true,
    minify: mode === 'production',
    sourcemap: mode === 'development',
    alias: { 'react-native': 'react-native-web' },
    // Libraries ship their own browser code under these names.
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js', '.json'],
    loader: { '.js': 'jsx', '.png': 'dataurl' },
    jsx: 'automatic',
    define: {
      __DEV__: String(mode === 'development'),
      global: 'globalThis',
      'process.env.NODE_ENV': JSON.stringify(mode),
      'process.env.JEST_WORKER_ID': 'undefined',
    },
    plugins: [worklets],
    logLevel: 'error',
  } satisfies BuildOptions);
