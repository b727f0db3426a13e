import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, watchFile } from 'node:fs';
import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { context } from 'esbuild';
import { prepareFunctionsBundle } from '../../functions/bundle';
import { HOST, PROJECT_ID, type Ports } from './addresses';
import { SetUpProblem } from './prerequisites';

const RULES = 'firestore.rules';

function configFor(ports: Ports) {
  const at = (port: number) => ({ host: HOST, port });
  return {
    firestore: { rules: RULES },
    functions: { source: 'functions' },
    emulators: {
      auth: at(ports.auth),
      firestore: {
        ...at(ports.firestore),
        websocketPort: ports.firestoreSocket,
      },
      functions: at(ports.functions),
      hub: at(ports.hub),
      logging: at(ports.logging),
      eventarc: at(ports.eventarc),
      tasks: at(ports.tasks),
      ui: { enabled: false },
      // Each test takes a project of its own.
      singleProjectMode: false,
    },
  };
}

/** Starts Auth, Firestore and Functions. Edits to functions and rules reload. */
export async function startEmulators(ports: Ports, folder: string) {
  const bundler = await context(
    await prepareFunctionsBundle('dev/functions.ts', join(folder, 'functions')),
  );
  await bundler.rebuild();
  await bundler.watch();
  // Firebase takes rules only from under its config file's folder.
  const copyRules = () => copyFile(RULES, join(folder, RULES));
  await copyRules();
  watchFile(RULES, { interval: 500, persistent: false }, copyRules);
  await writeFile(
    join(folder, 'firebase.json'),
    JSON.stringify(configFor(ports)),
  );

  // The CLI keeps one file per project in the temporary folder; stacks must not share it.
  const scratch = await mkdtemp(join(tmpdir(), 'kerbkey-'));
  const log = join(folder, 'emulators.log');
  const firebase = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
    ],
    {
      cwd: folder,
      stdio: ['ignore', 'pipe', 'pipe'],
      // Ctrl-C must reach it once, from `stop`: a second makes it abandon Java.
      detached: true,
      env: {
        ...process.env,
        TMPDIR: scratch,
        KERBKEY_PORT: String(ports.page),
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
      },
    },
  );
  const exited = once(firebase, 'exit');
  const logFile = createWriteStream(log);
  firebase.stdout.pipe(logFile, { end: false });
  firebase.stderr.pipe(logFile, { end: false });

  const ready = new Promise<void>((resolve, reject) => {
    const fail = () =>
      reject(
        new SetUpProblem(`The Firebase emulators did not start. See ${log}`),
      );
    firebase.stdout.on('data', (output: Buffer) => {
      if (output.includes('Failed to load function definition')) {
        fail();
      } else if (output.includes('All emulators ready')) {
        resolve();
      }
    });
    void exited.then(fail);
  });

  return {
    ready,
    async stop() {
      // Interrupted while it starts, the CLI can go on starting and never exit.
      await Promise.allSettled([ready]);
      firebase.kill('SIGINT');
      await Promise.all([exited, bundler.dispose()]);
      await rm(scratch, { recursive: true, force: true });
    },
  };
}
