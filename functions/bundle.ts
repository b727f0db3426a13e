import { mkdir, writeFile } from 'node:fs/promises';
import { pick } from 'es-toolkit';
import type { BuildOptions } from 'esbuild';
import { dependencies } from '../package.json';

const external = [
  '@fontsource-variable/inter',
  'firebase-admin',
  'firebase-functions',
  'sharp',
] as const;

/**
 * Makes a folder that Firebase can load by itself, and gives the options that
 * fill it. Deploying uploads that folder alone, so `domain/` is bundled in.
 */
export async function prepareFunctionsBundle(entry: string, folder: string) {
  await mkdir(folder, { recursive: true });
  await writeFile(
    `${folder}/package.json`,
    JSON.stringify({
      name: 'kerbkey-functions',
      private: true,
      main: 'index.js',
      engines: { node: '22' },
      dependencies: pick(dependencies, external),
    }),
  );
  return {
    entryPoints: [entry],
    outfile: `${folder}/index.js`,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...external],
    logLevel: 'warning',
  } satisfies BuildOptions;
}
