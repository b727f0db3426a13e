import { once } from 'node:events';
import express from 'express';
import { DAY } from '@domain/time';
import { serverSettings } from '@dev/stack/serverSettings';
import { standInRoutes } from '@dev/stack/standInRoutes';
import { tokenise } from '@dev/standIns/cardTokens';
import { catchMail } from '@dev/standIns/mail';
import { createStandIns } from '@dev/standIns/standIns';
import { freshState } from '@dev/standIns/state';
import { settingsFrom } from '@server/core/settings';
import { GatewayDown } from '@server/gateways/http';
import { smtpMail } from '@server/gateways/mail';
import { paymentsClient } from '@server/gateways/payments';
import { pushClient } from '@server/gateways/push';
import { vehicleAccessClient } from '@server/gateways/vehicleAccess';

let now = 0;
const fakes = createStandIns(() => now);
const clientsOf = setting => ({
  payments: paymentsClient(setting),
  vehicleAccess: vehicleAccessClient(setting),
  push: pushClient(setting),
  mail: smtpMail(setting),
});
const clients = {};
const listeners = [];

beforeAll(async () => {
  listeners.push(
    express().use('/stand-ins', standInRoutes(fakes)).listen(0, '127.0.0.1'),
    catchMail(fakes.mail).listen(0, '127.0.0.1'),
  );
  await Promise.all(listeners.map(listener => once(listener, 'listening')));
  const [page, smtp] = listeners.map(listener => listener.address().port);
  Object.assign(clients, clientsOf(serverSettings({ page, smtp })));
});
afterEach(() => void Object.assign(fakes.state, freshState()));
afterAll(() => listeners.forEach(listener => listener.close()));

describe.each([
  ['the fake', fakes],
  ['the real client', clients],
])('%s', (_name, gateways) => {
  const money = { cardId: 'card', amount: 5500, currency: 'USD' };

  test('saves a card, holds, captures and refunds no more than was paid', async () => {
    const { payments } = gateways;
    const token = tokenise({
      number: '4242424242424242',
      expiryMonth: 1,
      expiryYear: 2040,
    });
    expect(
      await payments.saveCard({ reference: 's', userId: 'ana', token }),
    ).toMatchObject({ brand: 'Visa', last4: '4242' });
    const { id: paymentId } = await payments.createHold({
      reference: 'h',
      ...money,
    });
    expect(
      await payments.capture({ reference: 'c', paymentId }),
    ).toHaveProperty('id');
    expect(
      await payments.release({ reference: 'l', paymentId }),
    ).toHaveProperty('declined');
    expect(
      await payments.refund({ reference: 'r1', paymentId, amount: 3000 }),
    ).toHaveProperty('id');
    expect(
      await payments.refund({ reference: 'r2', paymentId, amount: 3000 }),
    ).toHaveProperty('declined');
  });

  test('acts once per reference, and finds an order after its key is forgotten', async () => {
    const { payments } = gateways;
    const { id: accountId } = await payments.payoutAccount({ userId: 'host' });
    const order = { reference: 'p', accountId, amount: 4250, currency: 'USD' };
    const first = await payments.payOut(order);
    expect(await payments.payOut(order)).toEqual(first);
    now += 2 * DAY;
    expect(await payments.find({ reference: 'p' })).toEqual(first);
    expect(await payments.find({ reference: 'other' })).toEqual({ id: null });
  });

  test('tells a decline from an outage', async () => {
    const hold = reference =>
      gateways.payments.createHold({ reference, ...money });
    fakes.state.switches.card = 'decline';
    expect(await hold('a')).toEqual({ declined: 'insufficientFunds' });
    fakes.state.switches.processor = 'down';
    await expect(hold('b')).rejects.toBeInstanceOf(GatewayDown);
  });

  test('pairs a device, and acts on a command once', async () => {
    const { vehicleAccess } = gateways;
    expect(await vehicleAccess.pair({ pairingCode: 'wrong' })).toEqual({
      deviceId: null,
    });
    const command = {
      ...(await vehicleAccess.pair({ pairingCode: '123456' })),
      commandId: 'c',
      kind: 'unlock',
    };
    await vehicleAccess.send(command);
    expect(await vehicleAccess.send(command)).toEqual({ state: 'confirmed' });
    expect(fakes.state.commands).toHaveLength(1);
    expect(await vehicleAccess.check({ commandId: 'never-sent' })).toEqual({
      state: 'pending',
    });
  });

  test('registers an installation, pushes once, and lets only its user forget it', async () => {
    const { push } = gateways;
    const payload = { id: 'n', title: 'Title', body: 'Body', path: 'trips/1' };
    await push.registerDevice('phone', 'ana');
    await push.send('ana', payload);
    await push.send('ana', payload);
    await push.forgetDevice('phone', 'somebody');
    expect(fakes.state).toMatchObject({
      installations: { phone: 'ana' },
      pushes: [payload],
    });
    await push.forgetDevice('phone', 'ana');
    expect(fakes.state.installations).toEqual({});
  });

  test('mails one recipient, whatever the subject holds', async () => {
    await gateways.mail.send({
      to: 'ana@example.com',
      subject: 'Clio\r\nBcc: other@example.com',
      text: '<b>é</b>',
    });
    expect(fakes.state.mailbox).toMatchObject([
      { to: 'ana@example.com', text: '<b>é</b>' },
    ]);
  });
});

test('a real client names the setting that it lacks', async () => {
  const { payments, vehicleAccess, push, mail } = clientsOf(settingsFrom({}));
  const calls = [
    payments.find({}),
    vehicleAccess.check({}),
    push.send('ana', {}),
    mail.send({}),
  ];
  const names = await Promise.all(
    calls.map(call => call.catch(error => error.refusal.facts.name)),
  );
  expect(names).toEqual([
    'PAYMENTS_URL',
    'VEHICLE_ACCESS_URL',
    'PUSH_URL',
    'MAIL_FROM',
  ]);
});

test.each([
  ['capture', { id: 'a', declined: null, more: 1 }, { id: 'a' }],
  ['payOut', { id: null, declined: 'closed' }, { declined: 'closed' }],
  ['payOut', { id: 'a', declined: 'closed' }, { declined: 'closed' }],
  ['payOut', { id: 'a', declined: true }, 'unknown'],
  ['refund', { error: 'Try later' }, 'unknown'],
  ['saveCard', { id: 'a' }, 'unknown'],
  ['payoutAccount', { id: 'a', status: 'closed' }, 'unknown'],
  ['find', {}, 'unknown'],
  ['pair', {}, 'unknown'],
  ['send', { state: 'ok' }, 'unknown'],
  ['check', {}, 'unknown'],
])('%s, answered %j, gives %j', async (name, answer, meaning) => {
  const answered = jest.spyOn(global, 'fetch');
  answered.mockResolvedValueOnce(Response.json(answer));
  const ask = { ...clients.payments, ...clients.vehicleAccess }[name];
  const outcome = await ask({ reference: 'r' }).catch(
    error => error instanceof GatewayDown && 'unknown',
  );
  expect(outcome).toEqual(meaning);
});
