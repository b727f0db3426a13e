import { EventEmitter } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { once } from 'es-toolkit';
import { context, type Plugin } from 'esbuild';
import express from 'express';
import { catchMail } from '../standIns/mail';
import { localStage } from '../world/localStage';
import { createWorld, type World } from '../world/world';
import {
  functionsUrl,
  HOST,
  pageUrl,
  portsFrom,
  PROJECT_ID,
} from './addresses';
import { controlRoutes } from './controlRoutes';
import { startEmulators } from './emulators';
import { checkPrerequisites } from './prerequisites';
import { standInRoutes } from './standInRoutes';
import { webBundle } from './webBundle';

const iconFonts = dirname(
  require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
);

const stops: (() => Promise<unknown>)[] = [];

/** Stops every stack that this process started. */
export const stopStacks = once(() =>
  Promise.allSettled(stops.map(stop => stop())),
);

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopStacks().then(() => process.exit(130)));
}

/** Work that goes on while the stack starts, and that it is not ready without. */
type Preparation = (world: World, emulatorsReady: Promise<void>) => unknown;

/** The emulators, the stand-ins, the mail catcher and the page, on ten ports. */
export async function startStack(firstPort: number, prepare?: Preparation) {
  const ports = portsFrom(firstPort);
  await checkPrerequisites(ports);
  const folder = join('build', `stack-${firstPort}`);
  await mkdir(folder, { recursive: true });
  const emulators = await startEmulators(ports, folder);
  stops.push(emulators.stop);

  const stage = localStage(ports, PROJECT_ID, {
    clock: 'running',
    pictures: 'drawn',
  });
  const world = createWorld(stage);
  const changes = new EventEmitter().setMaxListeners(0);
  // The emulator never fires a schedule, so the dev entry has a route for it.
  const sweep = () =>
    fetch(`${functionsUrl(ports)}/sweepNow`, { method: 'POST' });

  const reload: Plugin = {
    name: 'reload',
    setup: build =>
      build.onEnd(
        ({ errors }) => void (errors.length || changes.emit('change', 'code')),
      ),
  };
  const options = webBundle(
    'dev/browser/index.tsx',
    join(folder, 'page/app.js'),
    'development',
  );
  const bundler = await context({
    ...options,
    plugins: [...options.plugins, reload],
  });
  stops.push(() => bundler.dispose());
  const ready = Promise.all([
    bundler.rebuild().then(() => bundler.watch()),
    emulators.ready,
    prepare?.(world, emulators.ready),
  ]);

  catchMail(stage.standIns.mail).listen(ports.smtp, HOST);
  express()
    .use('/stand-ins', standInRoutes(stage.standIns))
    .use('/control', controlRoutes(world, changes, sweep, ready))
    .use(
      '/fonts',
      express.static('src/assets/fonts'),
      express.static(iconFonts),
    )
    .use('/page', express.static(join(folder, 'page')))
    .get('/{*path}', (_request, response) =>
      response.sendFile('index.html', { root: resolve('dev/browser') }),
    )
    // Longer than a client keeps an idle connection, so that none is reused as it closes.
    .listen(ports.page, HOST).keepAliveTimeout = 120_000;

  await ready;
  return { url: pageUrl(ports), world, sweep };
}
