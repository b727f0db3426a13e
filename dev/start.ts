import { retry } from 'es-toolkit';
import Joi from 'joi';
import { SECOND } from '@domain/time';
import { drawAhead } from './demo/cast';
import { seedDemo } from './demo/seed';
import {
  DEV_PORT,
  functionsUrl,
  HOST,
  portsFrom,
  type Ports,
} from './stack/addresses';
import { exitWith, SetUpProblem } from './stack/prerequisites';
import { startStack, stopStacks } from './stack/stack';
import type { World } from './world/world';

const firstPort = Joi.number()
  .integer()
  .min(1024)
  .max(65_526)
  .empty('')
  .default(DEV_PORT);

function readCommand() {
  const options = process.argv.slice(2);
  const unknown = options.find(option => option !== '--empty');
  if (unknown) {
    throw new SetUpProblem(
      `Unknown option ${unknown}. The only one is --empty, which leaves out the demo data.`,
    );
  }
  const { value, error } = firstPort.validate(process.env.KERBKEY_PORT);
  if (error) {
    throw new SetUpProblem('KERBKEY_PORT must be a number from 1024 to 65526.');
  }
  return { ports: portsFrom(value), isEmpty: options.length > 0 };
}

async function fillWithDemo(world: World, ports: Ports) {
  const firestoreAnswers = retry(
    () => fetch(`http://${HOST}:${ports.firestore}`),
    { delay: 200 },
  );
  await Promise.all([
    drawAhead(world),
    firestoreAnswers.then(() => seedDemo(world)),
  ]);
}

/** The emulator starts a function at its first call, which takes seconds. */
const warmFunctions = (ports: Ports) =>
  Promise.all([
    fetch(`${functionsUrl(ports)}/photo/none`),
    fetch(`${functionsUrl(ports)}/api`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        data: {
          action: 'app.status',
          requestId: crypto.randomUUID(),
          input: {},
        },
      }),
    }),
  ]);

async function start() {
  const { ports, isEmpty } = readCommand();
  const { url, sweep } = await startStack(
    ports.page,
    (world, emulatorsReady) => {
      console.log(
        `Starting the emulators${isEmpty ? '' : ' and making the demo data'}…`,
      );
      return Promise.all([
        isEmpty || fillWithDemo(world, ports),
        emulatorsReady.then(() => warmFunctions(ports)),
      ]);
    },
  );
  const sweepNow = () => sweep().catch(console.error);
  void sweepNow();
  setInterval(sweepNow, 20 * SECOND);
  console.log(`Kerbkey is at ${url}`);
  console.log(
    `A wide window shows the dev panel beside the app, a narrow one the app alone, and ${url}/panel the panel alone. Ctrl-C stops everything.`,
  );
}

process.once('SIGINT', () => console.log('\nStopping the emulators…'));
start().catch(error => stopStacks().then(() => exitWith(error)));
