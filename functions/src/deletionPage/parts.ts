import { html, raw } from 'hono/html';
import { languageOf } from '@domain/format';
import type { Entries, Step } from './steps';
import { style } from './style';
import { pageWords } from './words';

// `html` escapes every value that is not itself made by `html`.
type Markup = ReturnType<typeof html>;
type Content = Markup | false | undefined | Content[];

export type Visit = {
  locale: string;
  entries: Entries;
  supportEmail: string;
  privacyUrl: string;
};

export const wordsFor = ({ locale }: Visit) => pageWords[languageOf(locale)];

export const paragraph = (kind: 'lead' | 'muted' | 'notice', text: string) =>
  html`<p class="${kind}">${text}</p>`;

export const warning = (text: string) =>
  html`<p class="alert" role="alert">${text}</p>`;

export const link = (href: string, text: string) =>
  html`<a href="${href}">${text}</a>`;

export const section = (title: string, ...content: Content[]) =>
  html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;

const row = ({ title, text }: { title: string; text?: string }) =>
  html`<li><strong>${title}</strong>${text && paragraph('muted', text)}</li>`;

export const card = (rows: Parameters<typeof row>[0][]) =>
  html`<ul>
    ${rows.map(row)}
  </ul>`;

const hidden = ([name, value]: [string, string]) =>
  html`<input type="hidden" name="${name}" value="${value}" />`;

/** Posts to the page's own address. The server words what is wrong with it. */
export const form = (carried: Record<string, string>, ...content: Content[]) =>
  html`<form method="post" novalidate>
    ${Object.entries(carried).map(hidden)} ${content}
  </form>`;

export const button = (
  kind: 'main' | 'plain' | 'danger',
  step: Step,
  label: string,
) =>
  html`<button class="${kind}" name="step" value="${step}">${label}</button>`;

const keypads = {
  email: html`type="email" autocomplete="email"`,
  code: html`inputmode="numeric" autocomplete="one-time-code"`,
};

export const field = (
  name: keyof typeof keypads,
  label: string,
  value: string,
  error: string | undefined,
) =>
  html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      value="${value}"
      required
      ${keypads[name]}
      ${error && html`autofocus aria-invalid="true" aria-describedby="error"`}
    />
    ${error && html`<p class="error" id="error" role="alert">${error}</p>`}
  </div>`;

export function frame(visit: Visit, isStart: boolean, content: Content) {
  const { locale, privacyUrl } = visit;
  const words = wordsFor(visit);
  const other = languageOf(locale) === 'en' ? 'fr' : 'en';
  const otherLanguage = html`<a href="?lang=${other}" lang="${other}">
    ${pageWords[other].languageName}
  </a>`;
  return html`<!DOCTYPE html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${words.title}</title>
        ${raw(`<style>${style}</style>`)}
      </head>
      <body>
        <header>
          <p><b>Kerbkey</b>${isStart && otherLanguage}</p>
          <h1>${words.title}</h1>
        </header>
        <main>${content}</main>
        <footer>
          ${!isStart && link(`?lang=${locale}`, words.startAgain)}
          ${link(privacyUrl, words.privacy)}
        </footer>
      </body>
    </html>`;
}
