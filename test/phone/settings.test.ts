import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readSettings } from '@/config/readSettings';

const example = parseEnv(readFileSync('.env.example', 'utf8'));

const required = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: ' kerbkey ',
  FIREBASE_APP_ID: 'app',
  FUNCTIONS_URL: 'https://functions.example.com/',
  CARD_TOKENS_URL: 'https://cards.example.com/tokens',
  CARD_TOKENS_KEY: 'publishable',
};

test('settings are read as people paste them', () => {
  expect(
    readSettings({ ...required, LINK_HOST: 'App.Example.com' }, '1.2.3'),
  ).toEqual({
    firebase: { apiKey: 'key', projectId: 'kerbkey', appId: 'app' },
    functionsUrl: 'https://functions.example.com',
    cardTokens: { url: 'https://cards.example.com/tokens', key: 'publishable' },
    linkPrefixes: ['https://app.example.com/', 'kerbkey://'],
    appVersion: '1.2.3',
  });
});

test('with no link host, only the app scheme opens it', () => {
  expect(readSettings(required, '1.0.0').linkPrefixes).toEqual(['kerbkey://']);
});

test.each(Object.keys(required))('an empty .env names %s', name => {
  expect(() => readSettings({}, '1.0.0')).toThrow(`"${name}" is required`);
});

test.each([
  ['CARD_TOKENS_URL', 'http://cards.example.com'],
  ['FUNCTIONS_URL', 'functions.example.com'],
  ['LINK_HOST', 'https://app.example.com'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...required, [name]: value }, '1.0.0')).toThrow(
    name,
  );
});

test('.env.example lists exactly the settings that the app reads', () => {
  const declared = readFileSync('src/config/env.d.ts', 'utf8').match(
    /(?<=const )\w+/g,
  );
  expect(Object.keys(example).sort()).toEqual(declared.sort());
});
