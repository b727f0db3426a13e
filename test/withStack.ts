import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { pageUrl } from '@dev/stack/addresses';
import { controlClient } from '@dev/stack/controlClient';
import { exitWith } from '@dev/stack/prerequisites';
import { startStack, stopStacks } from '@dev/stack/stack';
import { testPorts } from './ports';

// Runs a command against the test stack, which it starts unless one is up.
// With no command it keeps the stack up, for running single tests against.
async function main() {
  const [command, ...args] = process.argv.slice(2);
  const ports = testPorts();
  const isUp = await controlClient(pageUrl(ports))('clock').then(
    () => true,
    () => false,
  );
  if (!isUp) {
    await startStack(ports.page);
  }
  if (!command) {
    console.log(`The test stack is at ${pageUrl(ports)}`);
    return;
  }
  const [exitCode] = await once(
    spawn(command, args, { stdio: 'inherit' }),
    'exit',
  );
  await stopStacks();
  process.exit(exitCode ?? 1);
}

main().catch(error => stopStacks().then(() => exitWith(error)));
