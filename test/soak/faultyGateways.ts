import { mapValues, pick } from 'es-toolkit';
import { HOUR, MINUTE, SECOND } from '@domain/time';
import { GatewayDown } from '@server/gateways/http';
import { checkUnlock } from './checks/access';
import { INJECTED, strikes } from './faults';

const REPLY_WITHIN = 10 * SECOND;

/** For each call, the faults that are a stand-in's own switch. */
const switchedFaults = {
  'payments.createHold': { cardDeclined: { card: 'decline' } },
  'payments.capture': { captureDeclined: { card: 'declineCapture' } },
  'payments.payOut': { payoutDeclined: { payouts: 'fail' } },
  'payments.payoutAccount': {
    payoutAccountPending: { payoutAccounts: 'pending' },
  },
  'vehicleAccess.send': {
    carRefused: { car: 'refuse' },
    carSilent: { car: 'never' },
    carLate: { car: 'late' },
  },
};
const claimFaults = { claimCardDeclined: { card: 'decline' } };
const declines = {
  'payments.refund': 'refundDeclined',
  'payments.release': 'releaseDeclined',
};

/** Outages mostly follow the orders that would cost money if they were sent again. */
const outageShares = {
  'payments.refund': 1,
  'payments.payOut': 1,
  'payments.release': 0.3,
  'payments.capture': 0.1,
  'payments.createHold': 0.1,
};

/** The moment that a stand-in receives a call. */
function deliver(soak, invocation, name, send, request) {
  const { switches } = soak.standIns.state;
  const usual = { ...switches };
  const isClaim = name === 'payments.createHold' && !invocation.entry.actor;
  const [, switched] =
    Object.entries(isClaim ? claimFaults : switchedFaults[name] ?? {}).find(
      ([fault]) => strikes(soak, fault, invocation.entry),
    ) ?? [];
  if (name === 'vehicleAccess.send' && request.kind === 'unlock') {
    checkUnlock(soak, invocation, request);
  }
  Object.assign(switches, switched);
  return send().finally(() => Object.assign(switches, usual));
}

async function callGateway(soak, invocation, name, send, request) {
  const { timeline, luck } = soak;
  const suffers = fault => strikes(soak, fault, invocation.entry);
  // As it stood on sending: a late request arrives after its sender has moved on.
  const sender = { ...invocation };
  const arrive = () => deliver(soak, sender, name, send, request);
  const noAnswer = new GatewayDown(INJECTED);
  invocation.entry.touched.add(request.reference);

  const reply = await invocation.step(() => {
    const isDown = name.startsWith('payments') && soak.now() < soak.outageEnds;
    if (isDown || suffers('requestLost')) {
      throw noAnswer;
    }
    if (suffers('requestLate')) {
      soak.meanwhile(timeline.after(luck.wait(SECOND, 10 * MINUTE), arrive));
      throw noAnswer;
    }
    return declines[name] && suffers(declines[name])
      ? { declined: INJECTED }
      : arrive();
  });

  // It begins at the worst moment: the processor has acted, and will forget the key.
  if (luck.chance(outageShares[name] ?? 0) && suffers('outage')) {
    soak.outageEnds = soak.now() + luck.wait(25 * HOUR, 40 * HOUR);
    throw noAnswer;
  }
  if (suffers('replyLost')) {
    await timeline.after(luck.wait(10, REPLY_WITHIN));
    throw noAnswer;
  }
  if (suffers('replySlow')) {
    await timeline.after(luck.wait(SECOND, REPLY_WITHIN));
  }
  return reply;
}

/** The stand-ins as one invocation reaches them, over a bad network. */
export const faultyGateways = (soak, invocation) =>
  mapValues(
    pick(soak.standIns, ['payments', 'vehicleAccess', 'push', 'mail']),
    (calls, gateway) =>
      mapValues(
        calls,
        (call, method) =>
          (...args) =>
            callGateway(
              soak,
              invocation,
              `${gateway}.${method}`,
              () => call(...args),
              args[0],
            ),
      ),
  );
