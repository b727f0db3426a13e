import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST, type Ports } from './addresses';

/** Something the developer can put right. It is printed as one line. */
export class SetUpProblem extends Error {}

export function exitWith(error: unknown) {
  console.error(error instanceof SetUpProblem ? error.message : error);
  process.exit(1);
}

function findProgram(names: string[], advice: string) {
  const found = names
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!found) {
    throw new SetUpProblem(advice);
  }
  return found;
}

/** The headless build comes first: it opens a page for a tenth of the work. */
export function findChromium() {
  const { CHROMIUM } = process.env;
  return CHROMIUM
    ? findProgram(
        [CHROMIUM],
        `CHROMIUM names ${CHROMIUM}, which is not a program.`,
      )
    : findProgram(
        [
          'chromium-headless-shell',
          'chromium',
          'chromium-browser',
          'google-chrome',
        ],
        'Chromium is not on PATH. Install it, or set CHROMIUM to its path.',
      );
}

async function requireFreePort(port: number) {
  const probe = createServer().listen(port, HOST);
  await once(probe, 'listening').catch(() => {
    throw new SetUpProblem(
      `Port ${port} is taken. Stop what uses it, or move Kerbkey with KERBKEY_PORT (the app) or KERBKEY_TEST_PORT (tests).`,
    );
  });
  await once(probe.close(), 'close');
}

export async function checkPrerequisites(ports: Ports) {
  findProgram(
    ['firebase'],
    'The Firebase CLI is not on PATH. Install it: npm install -g firebase-tools@14',
  );
  findProgram(
    ['java'],
    'Java is not on PATH. Install version 17 or newer: the Firestore emulator runs on it.',
  );
  for (const port of Object.values(ports)) {
    await requireFreePort(port);
  }
}
