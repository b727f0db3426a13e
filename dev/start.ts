import { parseArgs } from 'node:util';
import { SECOND } from '@domain/time';
import { DEV_PORT } from './stack/addresses';
import { exitWith } from './stack/prerequisites';
import { startStack, stopStacks } from './stack/stack';

async function start() {
  parseArgs({ options: { empty: { type: 'boolean' } } });
  const { url, sweep } = await startStack(
    Number(process.env.KERBKEY_PORT ?? DEV_PORT),
  );
  setInterval(() => sweep().catch(console.error), 20 * SECOND);
  console.log(`Kerbkey is at ${url}`);
}

start().catch(error => stopStacks().then(() => exitWith(error)));
