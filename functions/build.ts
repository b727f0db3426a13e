import { copyFileSync, existsSync } from 'node:fs';
import { build } from 'esbuild';
import { prepareFunctionsBundle } from './bundle';

const FOLDER = 'build/functions';
const SETTINGS = 'functions/.env';

async function main() {
  await build(await prepareFunctionsBundle('functions/src/index.ts', FOLDER));
  // Firebase reads the settings from the folder that it deploys.
  if (existsSync(SETTINGS)) {
    copyFileSync(SETTINGS, `${FOLDER}/.env`);
  }
}

void main();
