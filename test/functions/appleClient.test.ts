import { createPublicKey } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { jwtVerify } from 'jose';
import { serverSettings } from '@dev/stack/serverSettings';
import { standInRoutes } from '@dev/stack/standInRoutes';
import { createStandIns } from '@dev/standIns/standIns';
import { appleClient } from '@server/gateways/apple';
import { GatewayDown } from '@server/gateways/http';

test('the Apple client posts signed forms, and takes only a spent code as final', async () => {
  const forms = [];
  const listener = express()
    .use(express.urlencoded({ extended: false }), (request, response, next) => {
      forms.push(request.body);
      return request.body.code === 'unlucky'
        ? response.status(400).json({ error: 'invalid_client' })
        : next();
    })
    .use('/stand-ins', standInRoutes(createStandIns(Date.now)))
    .listen(0, '127.0.0.1')
    .unref();
  await once(listener, 'listening');
  const setting = serverSettings({ page: listener.address().port });
  const apple = appleClient(setting);

  const token = await apple.exchange('code');
  await apple.revoke(token);
  expect(await apple.exchange('code')).toBeNull();
  await expect(apple.exchange('unlucky')).rejects.toThrow(GatewayDown);
  listener.close();

  const client = {
    client_id: 'com.kerbkey.app',
    client_secret: expect.any(String),
  };
  expect(forms.slice(0, 2)).toEqual([
    { ...client, code: 'code', grant_type: 'authorization_code' },
    { ...client, token: 'refresh_code', token_type_hint: 'refresh_token' },
  ]);
  const key = createPublicKey(setting('APPLE_PRIVATE_KEY'));
  expect(await jwtVerify(forms[0].client_secret, key)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: setting('APPLE_KEY_ID') },
    payload: {
      iss: setting('APPLE_TEAM_ID'),
      sub: client.client_id,
      aud: 'https://appleid.apple.com',
    },
  });
});
