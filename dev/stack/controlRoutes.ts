import { randomUUID } from 'node:crypto';
import type { EventEmitter } from 'node:events';
import express, { Router } from 'express';
import { cameraSubject } from '../demo/cameraSubject';
import { identityKeySet, signIdToken } from '../standIns/identity';
import type { World } from '../world/world';
import { overviewOf } from './overview';

/** What the dev panel, the browser's Device and the tests steer a stack with. */
export function controlRoutes(
  world: World,
  changes: EventEmitter,
  sweep: () => Promise<unknown>,
  ready: Promise<unknown>,
) {
  const runId = randomUUID();
  const files = new Map<string, Buffer>();
  return (
    Router()
      .use(express.json())
      .get('/changes', (request, response) => {
        const send = (what: string) => response.write(`data: ${what}\n\n`);
        response.type('text/event-stream').flushHeaders();
        // A page that connects again may have outlived its stack.
        response.write(`event: run\ndata: ${runId}\n\n`);
        changes.on('change', send);
        request.on('close', () => changes.off('change', send));
      })
      // The page asks this first, so one that is opened early waits for the data.
      .get('/run', async (_request, response) => {
        await ready;
        response.json(runId);
      })
      .get('/clock', (_request, response) => {
        response.json(world.now() - Date.now());
      })
      .get('/state', async (_request, response) => {
        response.json(await world.observe());
      })
      .post('/switches', async (request, response) => {
        await world.control(request.body);
        response.json(null);
      })
      .post('/clock', async (request, response) => {
        await world.setClock(request.body.time);
        changes.emit('change', 'clock');
        response.json(null);
      })
      .post('/sweep', async (_request, response) => {
        await sweep();
        response.json(null);
      })
      .post('/reset', async (_request, response) => {
        await world.reset();
        files.clear();
        response.json(null);
      })
      .post('/wake', (_request, response) => {
        changes.emit('change', 'clock');
        response.json(null);
      })
      .post('/overview', async (request, response) => {
        response.json(await overviewOf(world, request.body.userId));
      })
      .post('/camera-subject', async (request, response) => {
        response.json(await cameraSubject(world, request.body.id));
      })
      .post('/sign-in-token', async (request, response) => {
        response.json(
          await world.server.auth.createCustomToken(request.body.userId),
        );
      })
      .post('/verify-licence', async (request, response) => {
        await world.verifyLicence(request.body.userId);
        response.json(null);
      })
      .get('/identity/keys', async (_request, response) => {
        response.json(await identityKeySet());
      })
      .post('/identity/token', async (request, response) => {
        response.json(await signIdToken(request.body, world.now()));
      })
      // The browser's stand-in for the phone's temporary files.
      .post(
        '/files',
        express.raw({ type: () => true, limit: '50mb' }),
        (request, response) => {
          const id = randomUUID();
          files.set(id, request.body);
          response.json(`/control/files/${id}`);
        },
      )
      .get('/files/:id', (request, response) => {
        const file = files.get(request.params.id);
        response
          .status(file ? 200 : 204)
          .type('jpeg')
          .send(file);
      })
  );
}
