/** Builds both release bundles, compiles them and checks what went into them. */
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

const root = path.resolve(__dirname, '../..');
const folder = path.join(root, 'build/phone');

const hermesc = path.join(
  root,
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', win32: 'win64-bin' }[process.platform] ?? 'linux64-bin',
  'hermesc',
);

// The native builds optimise, which takes too long for a check.
const optimising = process.argv.includes('--optimise')
  ? ['-O', '-output-source-map']
  : ['-O0'];

const neverShipped =
  /^(dev|test|bench|functions|node_modules\/(react-native-web|firebase-admin))\//;

const signInLibraries = {
  ios: 'node_modules/@invertase/react-native-apple-authentication/',
  android: 'node_modules/@react-native-google-signin/',
};

const run = (file, args) =>
  promisify(execFile)(file, args, { cwd: root, maxBuffer: Infinity });

const megabytes = file => `${(statSync(file).size / 1e6).toFixed(1)} MB`;

const bundleOf = platform => path.join(folder, `${platform}.bundle`);

const build = platform =>
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native release builds, where Hermes makes minifying needless.
    '--minify=false',
    `--bundle-output=${bundleOf(platform)}`,
    `--sourcemap-output=${bundleOf(platform)}.map`,
  ]);

async function inspect(platform) {
  const bundle = bundleOf(platform);
  const files = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources.map(
    source => path.relative(root, source).replaceAll(path.sep, '/'),
  );
  assert(files.includes('App.tsx'), `The ${platform} bundle lacks the app.`);
  assert.deepEqual(
    files.filter(file => neverShipped.test(file)),
    [],
  );
  for (const [owner, library] of Object.entries(signInLibraries)) {
    assert.equal(
      files.some(file => file.startsWith(library)),
      owner === platform,
      `${library} belongs in the ${owner} bundle alone.`,
    );
  }

  const bytecode = `${bundle}.hbc`;
  await run(hermesc, [
    '-emit-binary',
    ...optimising,
    '-w',
    '-out',
    bytecode,
    bundle,
  ]);
  const sizes = `${megabytes(bundle)} of JavaScript, ${megabytes(
    bytecode,
  )} of Hermes bytecode at ${optimising[0]}`;
  console.log(
    `${platform}: ${files.length} files, none from dev/ or test/; ${sizes}`,
  );
}

async function main() {
  mkdirSync(folder, { recursive: true });
  await Promise.all(
    ['ios', 'android'].map(platform =>
      build(platform).then(() => inspect(platform)),
    ),
  );
}

void main();
