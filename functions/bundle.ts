import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { pick } from 'es-toolkit';
import type { BuildOptions } from 'esbuild';
import { dependencies } from '../package.json';

/** Installed beside the bundle. All but Firebase's own are read only on first use. */
const external = [
  '@fontsource-variable/inter',
  'firebase-admin',
  'firebase-functions',
  'helmet',
  'hono',
  'nodemailer',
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
  // Cloud Build then installs the versions that were tested, and skips the rest.
  await copyFile('package-lock.json', `${folder}/package-lock.json`);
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
