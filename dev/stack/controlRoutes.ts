import { randomUUID } from 'node:crypto';
import type { EventEmitter } from 'node:events';
import express, { Router } from 'express';
import { identityKeySet, signIdToken } from '../standIns/identity';
import type { World } from '../world/world';

/** What the dev panel, the browser's Device and the tests steer a stack with. */
export function controlRoutes(
  world: World,
  changes: EventEmitter,
  sweep: () => Promise<unknown>,
) {
  const files = new Map<string, Buffer>();
  return (
    Router()
      .use(express.json())
      .get('/changes', (request, response) => {
        const send = (what: string) => response.write(`data: ${what}\n\n`);
        response.type('text/event-stream').flushHeaders();
        changes.on('change', send);
        request.on('close', () => changes.off('change', send));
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
      .get('/users', async (_request, response) => {
        response.json(await world.all('users'));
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
