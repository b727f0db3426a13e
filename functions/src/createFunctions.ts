import { mapValues } from 'es-toolkit';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { idField } from '@domain/schemas/fields';
import type { Server } from './core/server';
import { answerRequest, followCreated, sweepJobs } from './entryPoints';
import { readPublicPhoto } from './photos/photoStore';
import { triggers } from './registry';

/** The Cloud Functions, around whichever server the entry point hands in. */
export function createFunctions(
  openServer: () => Server | Promise<Server>,
  secrets: string[] = [],
) {
  return {
    // One callable for every action keeps one pool of instances warm.
    api: onCall({ secrets, memory: '1GiB', concurrency: 20 }, async request =>
      answerRequest(
        await openServer(),
        request.auth?.uid ?? null,
        request.data,
      ),
    ),

    // An instance holds up to 80 photos at once.
    photo: onRequest(
      { cors: true, memory: '512MiB' },
      async (request, response) => {
        const fileId = request.path.split('/').pop() ?? '';
        const jpeg =
          !idField.validate(fileId).error &&
          (await readPublicPhoto((await openServer()).db, fileId));
        if (!jpeg) {
          response.sendStatus(404);
          return;
        }
        response
          .set('Cache-Control', 'public, max-age=31536000, immutable')
          .type('jpeg')
          .send(jpeg);
      },
    ),

    deleteAccount: onRequest(
      { secrets, memory: '512MiB' },
      async (request, response) => {
        // Loaded on first use, so that no other function starts slower for it.
        const { serveDeletionPage } = await import('./deletionPage/serve');
        await serveDeletionPage(await openServer(), request, response);
      },
    ),

    sweep: onSchedule(
      {
        secrets,
        schedule: 'every 1 minutes',
        timeoutSeconds: 300,
        memory: '512MiB',
      },
      async () => sweepJobs(await openServer()),
    ),

    created: mapValues(triggers, (_handler, collection) =>
      onDocumentCreated(
        { secrets, document: `${collection}/{id}`, retry: true },
        async event =>
          followCreated(await openServer(), collection, event.params.id),
      ),
    ),
  };
}
