import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { pick } from 'es-toolkit';
import type { Request, Response } from 'express';
import helmet from 'helmet';
import { localeField } from '@domain/schemas/account';
import { replyOf } from '../core/dispatch';
import type { Server } from '../core/server';
import { readForm, takeStep } from './steps';
import { style } from './style';
import { drawPage } from './views';

const styleHash = createHash('sha256').update(style).digest('base64');

const setSecurityHeaders = promisify(
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: "'none'",
        styleSrc: `'sha256-${styleHash}'`,
        fontSrc: "'self'",
        formAction: "'self'",
        baseUri: "'none'",
        frameAncestors: "'none'",
      },
    },
  }),
);

/** The language that a link names, or else the browser's first that we speak. */
const localeOf = (request: Request) =>
  [String(request.query.lang), ...request.acceptsLanguages()].find(
    tag => !localeField.validate(tag).error,
  ) ?? 'en';

const linksOf = (server: Server) =>
  replyOf(server, { action: 'deletionPage.open' }, async () => ({
    supportEmail: server.setting('SUPPORT_EMAIL'),
    privacyUrl: server.setting('PRIVACY_URL'),
  }));

/** Lets someone without the app delete their account: plain forms, and no script. */
export async function serveDeletionPage(
  server: Server,
  request: Request,
  response: Response,
) {
  await setSecurityHeaders(request, response);
  if ('font' in request.query) {
    // Without `dotfiles`, a project that lies under a dotted folder gets a 404.
    return response.sendFile(
      require.resolve(
        '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
      ),
      { maxAge: '30d', dotfiles: 'allow' },
    );
  }
  const { result: links, refusal } = await linksOf(server);
  if (refusal) {
    response
      .status(503)
      .type('text')
      .send(`Kerbkey’s operator has not set ${refusal.facts?.name}.`);
    return;
  }
  const locale = localeOf(request);
  const form = readForm(request.body);
  const outcome = await takeStep(server, form, locale);
  const entries = pick(form, ['requestId', 'email', 'code']);
  const page = drawPage({ locale, entries, ...links }, outcome);
  response.set('Cache-Control', 'no-store').send(String(page));
}
