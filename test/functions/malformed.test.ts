import { isPlainObject, omit, partition } from 'es-toolkit';
import fc from 'fast-check';
import Joi from 'joi';
import { answerRequest } from '@server/entryPoints';
import { actions } from '@server/registry';
import { calls, userIdOf } from '../support/calls';
import { testMarket } from '../support/market';

const market = testMarket();
const { server } = market.world;
const seed = 7;
const SENT_OF_EACH = 10;
const names = Object.keys(actions);

// Parsed, as a request is, so that these are keys and not prototypes.
const prototypeKeys = ['__proto__', 'constructor', 'toString', 'toJSON'].map(
  key => JSON.parse(`{"${key}":{"isSupport":true}}`),
);
const oddValues = [
  ...[null, true, [], [null], [[]], {}, ...prototypeKeys],
  ...[0, -0, -1, 0.5, 90, -180, 1e-320, 2 ** 53 - 1, 1e308, NaN, Infinity],
  ...['', ' ', '0', '15', '1e3', 'NaN', 'null', 'true', 'unknown', '{}', '[]'],
  ...['/', 'a/b', 'a/b/c', '../users/host', '.', '..', '\\', '%', '(', '$&'],
  ...['__proto__', '__name__', 'constructor', '{{note}}', 'a\r\nBcc: b'],
  ...['a\u0000', 'ab\ud800', '\u202eabcd', '\u200b', '🚗🚗', 'İßﬃ', '٣٤'],
  ...['2099-02-30', '2099-13-45', '2999-12-31', '0000-00-00'],
  ...['x'.repeat(200), 'a'.padEnd(400, '車'), 'x'.repeat(2_000_000)],
  Array(20_000).fill('x'),
];

const label = value => (JSON.stringify(value) ?? '').slice(0, 40);

/** The value with one fault in it, in every place and way, each with its name. */
function spoilt(value, at = '') {
  const within = (key, put) =>
    spoilt(value[key], `${at}.${key}`).map(([name, bad]) => [name, put(bad)]);
  const whole = oddValues.map(odd => [`${at} = ${label(odd)}`, odd]);
  if (Array.isArray(value)) {
    return [
      ...whole,
      [`${at} doubled`, [...value, ...value]],
      ...within(0, bad => [bad]),
    ];
  }
  if (!isPlainObject(value)) {
    return whole;
  }
  return [
    ...whole,
    ...[{ extra: 1 }, ...prototypeKeys].map(extra => [
      `${at} with ${label(extra)}`,
      Object.fromEntries([value, extra].flatMap(Object.entries)),
    ]),
    ...Object.keys(value).flatMap(key => [
      [`${at} without ${key}`, omit(value, [key])],
      ...within(key, bad => ({ ...value, [key]: bad })),
    ]),
  ];
}

/** A thrown error, or one logged by the action or by a job that it owed. */
async function faultsOf(name, userId, request) {
  const faults = [];
  const error = (message, fields) =>
    faults.push(`${name}: ${message} ${fields.error ?? fields.lastError}`);
  await answerRequest(
    { ...server, log: { ...server.log, error } },
    userId,
    request,
  ).catch(thrown => error('Thrown', { error: thrown }));
  return faults.slice(0, 1);
}

afterEach(() => expect({}.isSupport).toBeUndefined());

test('a malformed envelope is never an internal error', async () => {
  const request = { action: 'notices.readAll', requestId: 'a', input: {} };
  const faults = await Promise.all(
    [['nothing', undefined], ...spoilt(request)].map(([name, bad]) =>
      faultsOf(name, 'stranger', bad),
    ),
  );
  expect(faults.flat()).toEqual([]);
});

test('half an emoji in a note is stored as a replacement mark', async () => {
  const { caseId } = await market.renter.call('support.ask', {
    bookingId: null,
    text: 'Help 🚗'.slice(0, -1),
  });
  expect((await server.db.need('cases', caseId)).text).toBe('Help \ufffd');
});

test.each(names)(
  'malformed input to %s is never an internal error',
  async action => {
    const { by, input } = calls[action];
    const inputs = [
      ...spoilt(await input(market)),
      ...fc
        .sample(fc.jsonValue(), { seed, numRuns: 10 })
        .map(value => [label(value), value]),
    ];
    const arranged = await market.save();
    const send = ([name, bad]) =>
      faultsOf(name, userIdOf(by[0]), { action, requestId: 'a', input: bad });

    const someOf = all => {
      const length = Math.min(all.length, SENT_OF_EACH);
      const some = fc.subarray(all, { minLength: length, maxLength: length });
      return fc.sample(some, {
        seed: seed + names.indexOf(action),
        numRuns: 1,
      })[0];
    };

    // The schema sees every input, and the server a sample from each side of it.
    const schema = Joi.object(actions[action].input);
    const [stopped, passing] = partition(
      inputs,
      ([, bad]) => !!schema.validate(bad, { presence: 'required' }).error,
    );
    const faults = await Promise.all(someOf(stopped).map(send));
    expect(arranged.changes()).toEqual([]);
    for (const each of someOf(passing)) {
      faults.push(await send(each));
      await arranged.restore();
    }
    expect(faults.flat()).toEqual([]);
  },
);
