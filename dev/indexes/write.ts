import { writeFileSync } from 'node:fs';
import { deriveIndexes } from './derive';

writeFileSync(
  'firestore.indexes.json',
  `${JSON.stringify(deriveIndexes(), null, 2)}\n`,
);
