import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import type { DeletionPreview, TripToEnd } from '@domain/api/erasure';
import { refundWording } from '@domain/deletionWords';
import { fillIn, formatTime } from '@domain/format';
import { formatMoney } from '@domain/money';
import { codeRules } from '@domain/signIn';
import { MINUTE } from '@domain/time';
import {
  button,
  card,
  field,
  form,
  frame,
  link,
  paragraph,
  section,
  warning,
  wordsFor,
  type Visit,
} from './parts';
import type { Outcome, Problem } from './steps';

function wordProblem(visit: Visit, { code, facts = {} }: Problem) {
  const { refusals } = wordsFor(visit);
  const known: Partial<Record<string, string>> = refusals;
  const { context, amount, currency } = facts;
  return fillIn(
    known[`${code}_${context}`] ?? known[code] ?? refusals.unexpected,
    {
      ...facts,
      amount:
        currency && formatMoney(Number(amount), `${currency}`, visit.locale),
    },
  );
}

function effects(visit: Visit) {
  const { title, ...rows } = wordsFor(visit).effects;
  return section(title, card(Object.values(rows)));
}

function help(visit: Visit, topic: 'noMail' | 'blocked') {
  const { title, text } = wordsFor(visit).help[topic];
  return section(
    title,
    paragraph('muted', text),
    link(`mailto:${visit.supportEmail}`, visit.supportEmail),
  );
}

function askForAddress(visit: Visit, error?: string) {
  const words = wordsFor(visit).address;
  return [
    paragraph('lead', words.lead),
    form(
      { requestId: randomUUID() },
      field('email', words.label, visit.entries.email, error),
      button('main', 'send', words.send),
    ),
    effects(visit),
    help(visit, 'noMail'),
  ];
}

function askForCode(visit: Visit, news: 'sent' | 'resent', error?: string) {
  const words = wordsFor(visit).code;
  const { requestId, email, code } = visit.entries;
  const minutes = codeRules.lasts / MINUTE;
  return [
    paragraph('lead', fillIn(words[news], { email, minutes })),
    form(
      { requestId, email },
      field('code', words.label, code, error),
      button('main', 'review', words.enter),
    ),
    form(
      { requestId: randomUUID(), email },
      button('plain', 'resend', words.resend),
    ),
    help(visit, 'noMail'),
  ];
}

function blocked(visit: Visit, { blockers }: DeletionPreview) {
  const { title, text } = wordsFor(visit).blocked;
  const rows = blockers.map(each => ({ title: wordProblem(visit, each) }));
  return [
    section(title, paragraph('muted', text), card(rows)),
    help(visit, 'blocked'),
  ];
}

function review(
  visit: Visit,
  { trips, claims }: DeletionPreview,
  error?: string,
) {
  const words = wordsFor(visit);
  const { locale, entries } = visit;
  const tripRow = (trip: TripToEnd) => ({
    title: fillIn(words.trips[refundWording(trip)], {
      refund: formatMoney(trip.refund, trip.currency, locale),
      total: formatMoney(trip.total, trip.currency, locale),
    }),
    text: [
      trip.carName,
      formatTime(trip.start, trip.timezone, 'moment', locale),
    ].join(' · '),
  });
  const shown = JSON.stringify(trips.map(trip => pick(trip, ['id', 'refund'])));
  return [
    !!error && warning(error),
    paragraph('lead', `${fillIn(words.account, entries)} ${words.lead}`),
    claims.map(({ party, amount, currency }) =>
      paragraph(
        'notice',
        fillIn(words.claims[party], {
          amount: formatMoney(amount, currency, locale),
        }),
      ),
    ),
    trips.length > 0 && section(words.trips.title, card(trips.map(tripRow))),
    effects(visit),
    section(
      words.confirm.title,
      paragraph('muted', words.confirm.text),
      form(
        { ...entries, shown },
        button('danger', 'delete', words.confirm.action),
      ),
      link(`?lang=${locale}`, words.confirm.keep),
    ),
  ];
}

function contentOf(visit: Visit, outcome: Outcome) {
  const words = wordsFor(visit);
  const error = outcome.problem && wordProblem(visit, outcome.problem);
  const ending = (title: string, text: string) =>
    section(title, paragraph('lead', fillIn(text, visit.entries)));
  switch (outcome.view) {
    case 'address':
      return askForAddress(visit, error);
    case 'code':
      return askForCode(visit, 'sent', error);
    case 'newCode':
      return askForCode(visit, 'resent');
    case 'review':
      return outcome.preview.blockers.length > 0
        ? blocked(visit, outcome.preview)
        : review(visit, outcome.preview, error);
    case 'noAccount':
      return [
        ending(words.noAccount.title, words.noAccount.text),
        help(visit, 'noMail'),
      ];
    case 'deleted':
      return [ending(words.done, words.deleted.text), effects(visit)];
  }
}

export const drawPage = (visit: Visit, outcome: Outcome) =>
  frame(visit, outcome.view === 'address', contentOf(visit, outcome));
