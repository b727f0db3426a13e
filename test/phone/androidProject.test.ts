import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { keyPath } from '@/components/BrandMark/keyPath';
import { palettes } from '@/theme/palettes';
import app from '../../app.json';

const main = 'android/app/src/main';
const read = file => readFileSync(path.join(main, file), 'utf8');

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tag => ['color', 'string', 'style', 'data'].includes(tag),
});
const xml = file => parser.parse(read(file), true);

const { manifest } = xml('AndroidManifest.xml');
const { application } = manifest;
const gradle = read('../../build.gradle');

const permissions = node =>
  manifest['uses-permission']
    .filter(permission => permission.node === node)
    .map(({ name }) => name.replace('android.permission.', ''));

test('it asks only for the permissions it uses', () => {
  expect(permissions(undefined)).toEqual([
    'INTERNET',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'POST_NOTIFICATIONS',
  ]);
  expect(permissions('remove')).toContain('SCHEDULE_EXACT_ALARM');
});

test('a release has no backup, no cleartext and no key from the repository', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    usesCleartextTraffic: '${usesCleartextTraffic}',
  });
  expect(gradle).not.toMatch(
    /usesCleartextTraffic|signingConfigs\.debug|Password ['"]/,
  );
});

test('the stored sign-in is not copied to a new phone', () => {
  const rules = xml(`res/${application.dataExtractionRules.slice(1)}.xml`);
  expect(
    rules['data-extraction-rules']['device-transfer'].exclude,
  ).toContainEqual({ domain: 'database', path: '.' });
});

test('it starts the component that index.js registers', () => {
  expect(read('java/com/kerbkey/app/MainActivity.kt')).toContain(
    `String = "${app.name}"`,
  );
});

test('links open cars and trips', () => {
  const [, own, web] = application.activity['intent-filter'];
  expect(own.data).toEqual([{ scheme: 'kerbkey' }]);
  expect(web.autoVerify).toBe('true');
  expect(web.data.flatMap(({ pathPrefix }) => pathPrefix ?? [])).toEqual([
    '/cars/',
    '/trips/',
  ]);
});

test.each(['googleMapsKey', 'linkHost'])(
  'the manifest takes %s from the settings',
  name => {
    expect(JSON.stringify(application)).toContain(`\${${name}}`);
    expect(gradle).toContain(`manifestPlaceholders["${name}"] = setting(`);
  },
);

test('every resource is well formed, and every reference finds one', () => {
  const files = readdirSync(main, { recursive: true }).filter(file =>
    file.endsWith('.xml'),
  );
  const defined = files.flatMap(file => {
    const { dir, name } = path.parse(file);
    const values = ['color', 'string', 'style'].flatMap(kind =>
      (xml(file).resources?.[kind] ?? []).map(
        value => `@${kind}/${value.name}`,
      ),
    );
    return [`@${path.basename(dir).split('-')[0]}/${name}`, ...values];
  });
  // Names that start with abc_ are AppCompat's.
  const used = files.flatMap(
    file => read(file).match(/@\w+\/(?!abc_)\w+/g) ?? [],
  );
  expect(used).toContain('@mipmap/ic_launcher');
  expect(used.filter(name => !defined.includes(name))).toEqual([]);
});

test.each(['brand_mark', 'ic_launcher_foreground', 'ic_notification'])(
  '%s is the mark that the app draws',
  name => {
    expect(xml(`res/drawable/${name}.xml`).vector.group.path.pathData).toBe(
      keyPath,
    );
  },
);

test.each([
  ['values', palettes.light],
  ['values-night', palettes.dark],
])('the colours in %s match the theme', (folder, palette) => {
  for (const colour of xml(`res/${folder}/colors.xml`).resources.color) {
    expect(colour['#text']).toBe(palette[colour.name.replace('_text', 'Text')]);
  }
});
