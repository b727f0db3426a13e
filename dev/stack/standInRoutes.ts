import cors from 'cors';
import { camelCase } from 'es-toolkit';
import express, { Router } from 'express';
import { tokenise } from '../standIns/cardTokens';
import type { StandIns } from '../standIns/standIns';

/** Puts a fake behind the HTTP contract that its real client speaks. */
function serve(fake: object) {
  return Router().post('/:method', async (request, response) => {
    const method = Object.entries(fake).find(
      ([name]) => name === camelCase(request.params.method),
    )?.[1];
    if (!method || request.get('Authorization') !== 'Bearer dev') {
      response.sendStatus(method ? 401 : 404);
      return;
    }
    try {
      const reply = await method(request.body);
      // A car that does not answer leaves the caller waiting.
      if (request.params.method !== 'send' || reply.state !== 'pending') {
        response.json(reply);
      }
    } catch (error) {
      response.status(503).json({ error: String(error) });
    }
  });
}

/** Apple takes forms, and answers a revocation with an empty body. */
const serveApple = (apple: StandIns['apple']) =>
  Router()
    .use(express.urlencoded({ extended: false }))
    .post('/token', async (request, response) => {
      const token = await apple.exchange(request.body.code);
      response
        .status(token ? 200 : 400)
        .json(token ? { refresh_token: token } : { error: 'invalid_grant' });
    })
    .post('/revoke', async (request, response) => {
      await apple.revoke(request.body.token);
      response.end();
    });

type PushBody = {
  token: string;
  userId: string;
  payload: Parameters<StandIns['push']['send']>[1];
};

export const standInRoutes = ({
  payments,
  vehicleAccess,
  push,
  apple,
}: StandIns) =>
  Router()
    .use(cors(), express.json())
    .post('/payments/tokens', (request, response) => {
      response.json({ token: tokenise(request.body) });
    })
    .use('/apple', serveApple(apple))
    .use('/payments', serve(payments))
    .use('/vehicle-access', serve(vehicleAccess))
    .use(
      '/push',
      serve({
        registerDevice: (body: PushBody) =>
          push.registerDevice(body.token, body.userId),
        forgetDevice: (body: PushBody) =>
          push.forgetDevice(body.token, body.userId),
        send: (body: PushBody) => push.send(body.userId, body.payload),
      }),
    );
