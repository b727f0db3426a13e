import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { build } from 'esbuild';
import { prepareFunctionsBundle } from '../../functions/bundle';

const FOLDER = 'build/functions-under-test';

test('the production bundle holds no dev code, loads only Firebase, and names a missing setting', async () => {
  const options = await prepareFunctionsBundle(
    'functions/src/index.ts',
    FOLDER,
  );
  const { metafile } = await build({ ...options, metafile: true });
  expect(
    Object.keys(metafile.inputs).filter(file =>
      /^(dev|test|bench|src)\/|\/(helmet|hono|nodemailer)\//.test(file),
    ),
  ).toEqual([]);

  const script = `
    const functions = require('./${FOLDER}');
    const loaded = require.cache[require.resolve('./${FOLDER}')].children.map(({ id }) => id);
    const eager = loaded.filter(id => !id.includes('firebase-'));
    functions.api.run({ data: { action: 'app.status', requestId: 'r', input: {} } })
      .then(({ refusal }) => console.log(JSON.stringify({ names: Object.keys(functions), eager, refusal })));`;
  const output = execFileSync(process.execPath, ['-e', script], {
    env: { GCLOUD_PROJECT: 'demo-unset', METADATA_SERVER_DETECTION: 'none' },
    stdio: 'pipe',
  });
  expect(JSON.parse(output)).toEqual({
    names: ['api', 'created', 'deleteAccount', 'photo', 'sweep'],
    eager: [],
    refusal: { code: 'settingMissing', facts: { name: 'MINIMUM_APP_VERSION' } },
  });
});

test('the operator is told of every setting', () => {
  const [code, ...guides] = [
    'functions/src/core/settings.ts',
    'functions/.env.example',
    'docs/operating.md',
  ].map(file => readFileSync(file, 'utf8'));
  const names = code.match(/(?<=')[A-Z_]+(?=')/g);
  expect(names).toContain('SMTP_URL');
  expect(names.filter(name => !guides.join().includes(name))).toEqual([]);
});
