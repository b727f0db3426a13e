import { build } from 'esbuild';
import { prepareFunctionsBundle } from './bundle';

prepareFunctionsBundle('functions/src/index.ts', 'build/functions').then(build);
