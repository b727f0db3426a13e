import { doc, getDoc, setDoc } from 'firebase/firestore';
import { DAY, HOUR, MINUTE, SECOND } from '@domain/time';
import { answerRequest, followCreated, sweepJobs } from '@server/entryPoints';
import { triggers } from '@server/registry';
import { isAllowed } from '../support/client';
import { checkCodeRead } from './checks/access';
import { watchEffects } from './checks/repeats';
import { strikes } from './faults';
import { invoke } from './invoke';

const repeats = {
  repeatedAtOnce: [1, SECOND / 2],
  repeatedLater: [5 * SECOND, 2 * DAY],
  repeatedAfterAWeek: [7 * DAY, 10 * DAY],
};

/** Calls an action, perhaps more than once. Gives `accepted`, `died` or the refusal. */
export function call({ soak, step, actor }, action, input) {
  const request = { action, input, requestId: soak.newId('request') };
  const watcher = watchEffects(soak, request);

  function send(repeat?) {
    const entry = soak.journal.begin(step, actor, action, input);
    entry.touched.add(request.requestId);
    entry.faults.push(...(repeat ? [repeat] : []));
    return invoke(soak, entry, {
      timeout: MINUTE,
      onCommit: watcher(),
      async run(server, invocation) {
        const { result, refusal } = await answerRequest(server, actor, request);
        if (result?.code) {
          checkCodeRead(soak, invocation, input.bookingId);
        }
        return refusal?.code ?? 'accepted';
      },
    });
  }

  for (const [repeat, range] of Object.entries(repeats)) {
    if (strikes(soak, repeat)) {
      const due = soak.timeline.after(soak.luck.wait(...range));
      soak.meanwhile(due.then(() => send(repeat)));
    }
  }
  return send();
}

export const sweep = (soak, step) =>
  invoke(soak, soak.journal.begin(step, null, 'sweep'), {
    timeout: 5 * MINUTE,
    run: server => sweepJobs(server).then(() => 'accepted'),
  });

/** Delivers a trigger until it succeeds, as the platform does. */
async function trigger(soak, step, collection, id) {
  const latest = strikes(soak, 'triggerLate') ? 12 * HOUR : SECOND;
  await soak.timeline.after(soak.luck.wait(latest / 100, latest));
  const entry = soak.journal.begin(step, null, `follow ${collection}`, { id });
  const outcome = await invoke(soak, entry, {
    timeout: MINUTE,
    run: server => followCreated(server, collection, id).then(() => 'accepted'),
  });
  if (outcome === 'died' && entry.faults.length > 0) {
    await trigger(soak, step, collection, id);
  }
}

function underRules({ soak, step, actor }, verb, collection, id, operate) {
  const entry = soak.journal.begin(step, actor, `${verb} ${collection}`, {
    id,
  });
  return soak.timeline.after(soak.luck.wait(5, 500), async () => {
    const operation = operate(doc(soak.clients.as(actor), collection, id));
    entry.outcome = (await isAllowed(operation)) ? 'accepted' : 'denied';
    return entry.outcome;
  });
}

/** Reads a document as the app does, through the rules. */
export async function read(turn, collection, id) {
  let snapshot;
  const outcome = await underRules(
    turn,
    'read',
    collection,
    id,
    async reference => {
      snapshot = await getDoc(reference);
    },
  );
  return snapshot && !snapshot.exists() ? 'absent' : outcome;
}

/** Writes these fields as the app does, through the rules, and fires any trigger. */
export const write = (turn, collection, fields, service?) =>
  underRules(turn, 'write', collection, fields.id, async reference => {
    const { soak, step } = turn;
    await (service
      ? service({ db: reference.firestore }, fields)
      : setDoc(reference, fields, { merge: true }));
    soak.records.put(collection, await soak.db.need(collection, fields.id));
    if (triggers[collection]) {
      soak.meanwhile(trigger(soak, step, collection, fields.id));
      if (strikes(soak, 'triggerRepeated')) {
        soak.meanwhile(trigger(soak, step, collection, fields.id));
      }
    }
  });
