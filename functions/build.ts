import { copyFile } from 'node:fs/promises';
import { build } from 'esbuild';
import { prepareFunctionsBundle } from './bundle';

const FOLDER = 'build/functions';

async function main() {
  await build(await prepareFunctionsBundle('functions/src/index.ts', FOLDER));
  // Firebase reads the settings from the folder that it deploys.
  await copyFile('functions/.env', `${FOLDER}/.env`).catch(() => {
    throw new Error(
      'Copy functions/.env.example to functions/.env and fill it in.',
    );
  });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
