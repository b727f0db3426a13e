import { createHmac } from 'node:crypto';
import type { Server } from '../core/server';

/** Recognises a value again, yet tells nothing of it to a reader of the database. */
export const keyedHash = ({ setting }: Server, ...parts: string[]) =>
  createHmac('sha256', setting('HASH_KEY'))
    .update(JSON.stringify(parts))
    .digest('hex');
