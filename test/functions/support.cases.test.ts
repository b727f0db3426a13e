import { range } from 'es-toolkit';
import { doc, getDoc } from 'firebase/firestore';
import { rates } from '@domain/limits';
import {
  casesOfUser,
  deskCasesOfTrip,
  deskCasesOfUser,
  latestLog,
  logAbout,
  openQuestions,
  openReports,
} from '@domain/queries/support';
import { fetchList } from '@/services/records.service';
import { connectClients, isAllowed } from '../support/client';
import { addAgent, reviewedTrip } from '../support/desk';
import { noticesOf, outcomeOf, testWorld } from '../support/world';

const world = testWorld();

const ask = (person, more = {}) =>
  outcomeOf(
    person.call('support.ask', { bookingId: null, text: 'Why?', ...more }),
  );
const report = (person, kind, { id }, more = {}) =>
  outcomeOf(
    person.call('support.report', {
      kind,
      id,
      reason: 'scam',
      text: '',
      ...more,
    }),
  );

test('a suspended user asks and is answered', async () => {
  const ana = await world.person({ suspended: true, cardNumber: null });
  expect(await ask(ana)).toBe('accepted');
  const [{ id: caseId }] = await world.all('cases');
  await (
    await addAgent(world)
  ).call('desk.closeCase', { caseId, reason: 'It stays.' });
  expect(await world.all('cases')).toMatchObject([
    { status: 'closed', answer: 'It stays.' },
  ]);
  expect(await noticesOf(world, ana)).toEqual(['supportAnswered']);
});

test('a question about a trip is for its parties, and the other side never hears of it', async () => {
  const { host, renter, booking } = await world.trip('confirmed');
  const agent = await addAgent(world);
  expect(await ask(agent, { bookingId: booking.id })).toBe('notAllowed');
  await ask(renter, { bookingId: booking.id });
  const [{ id: caseId }] = await world.all('cases');
  await agent.call('desk.closeCase', { caseId, reason: 'Yes.' });
  expect(await noticesOf(world, host)).toEqual(['carBooked']);
});

test('a case keeps none of its writer’s details, however they are typed', async () => {
  const { renter, booking } = await world.trip('confirmed');
  await ask(renter, {
    bookingId: booking.id,
    text: `I am ana silva, ${renter.email.toUpperCase()}, (415) 555-0123 or +1 415 555 0123, licence d 1234567. The host owes $55.`,
  });
  expect((await world.all('cases'))[0].text).toBe(
    'I am […], […], […] or […], licence […]. The host owes $55.',
  );
});

test('each kind of thing is reported once, against its owner', async () => {
  const { host, renter, car, booking, review } = await reviewedTrip(world);
  const message = await world.message(host, booking, 'Pay me in cash.');
  for (const [reporter, kind, thing, owner] of [
    [renter, 'listing', car, host],
    [renter, 'message', message, host],
    [host, 'review', review, renter],
    [host, 'user', renter, renter],
  ]) {
    expect(await report(owner, kind, thing)).toBe('reportsSelf');
    expect(await report(reporter, kind, thing)).toBe('accepted');
    expect(await report(reporter, kind, thing)).toBe('alreadyReported');
    expect((await world.all('cases')).map(each => each.report)).toContainEqual({
      kind,
      id: thing.id,
      ownerId: owner.id,
      reason: 'scam',
    });
  }
});

test('nobody reports what they cannot see, or closes a report about themselves', async () => {
  const { host, renter, booking } = await world.trip('completed');
  const agent = await addAgent(world);
  const message = await world.message(host, booking, 'Hello');
  const sealed = await world.review(renter, booking, 1);
  expect(await report(agent, 'message', message)).toBe('notAllowed');
  expect(await report(host, 'review', sealed)).toBe('notFound');
  expect(await report(host, 'user', agent, { reason: 'other' })).toBe(
    'invalidInput',
  );
  await report(host, 'user', agent);
  const [{ id: caseId }] = await world.all('cases');
  expect(
    await outcomeOf(agent.call('desk.closeCase', { caseId, reason: 'No.' })),
  ).toBe('ownCase');
});

test('an agent learns nothing of a report or a question about themselves', async () => {
  const clients = await connectClients(world);
  const [host, colleague] = [await addAgent(world), await addAgent(world)];
  const { renter, booking } = await world.trip('confirmed', { host });
  await report(renter, 'user', host);
  await ask(renter, { bookingId: booking.id });
  const countsFor = (agent, queriesOf) =>
    Promise.all(
      queriesOf(agent.id).map(
        async query =>
          (await fetchList({ db: clients.as(agent.id) }, query)).length,
      ),
    );
  const cases = id => [
    openReports(9, id),
    openQuestions(9, id),
    deskCasesOfTrip(booking.id, 9, id),
    deskCasesOfUser(renter.id, 9, id),
  ];
  expect(await countsFor(colleague, cases)).toEqual([1, 1, 1, 2]);
  expect(await countsFor(host, cases)).toEqual([0, 0, 0, 0]);
  expect(await host.call('desk.counts', {})).toMatchObject({
    reports: 0,
    questions: 0,
  });

  for (const { id: caseId } of await world.all('cases')) {
    await colleague.call('desk.closeCase', { caseId, reason: 'Thank you.' });
  }
  const log = id => [latestLog(9, id), logAbout(host.id, 9, id)];
  expect(await countsFor(colleague, log)).toEqual([2, 2]);
  expect(await countsFor(host, log)).toEqual([0, 0]);

  const db = clients.as(host.id);
  for (const query of [
    ...cases(colleague.id),
    ...log(colleague.id),
    casesOfUser(renter.id, 9),
  ]) {
    expect(await isAllowed(fetchList({ db }, query))).toBe(false);
  }
  for (const from of ['cases', 'deskLog']) {
    for (const { id } of await world.all(from)) {
      expect(await isAllowed(getDoc(doc(db, from, id)))).toBe(false);
    }
  }
  await clients.close();
});

test('questions and reports share a rate limit', async () => {
  const [ana, bob] = [await world.person(), await world.person()];
  for (const count of range(rates.report.most)) {
    expect(await ask(ana, { text: `Question ${count}` })).toBe('accepted');
  }
  expect(await report(ana, 'user', bob)).toBe('tooOften');
});
