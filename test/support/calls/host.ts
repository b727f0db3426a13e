import { DAY } from '@domain/time';
import { dayOf } from '@domain/zones';
import { host, parties } from './callers';

function planIn(days, { world, car }) {
  const day = dayOf(world.now() + days * DAY, car.timezone);
  return { first: day, last: day, hours: { from: 600, to: 900 } };
}

async function block(market) {
  await market.host.call('listing.block', {
    vehicleIds: [market.car.id],
    plan: planIn(10, market),
  });
  const blocks = await market.world.all('blocks');
  return { blockId: blocks.find(each => each.editable).id };
}

const mark = ({ returned }) => ({
  vehicleId: returned.vehicleId,
  angle: 'front',
  note: 'A chip.',
  photoUrl: returned.checkOut.photoUrls[0],
});

const onCar = fields => ({
  by: host,
  input: market => ({ vehicleId: market.car.id, ...fields(market) }),
});
const onCars = fields => ({
  by: host,
  input: market => ({ vehicleIds: [market.car.id], ...fields(market) }),
});

export const hostCalls = {
  'listing.publish': onCar(market => ({
    pairingCode: '123456',
    blocks: [planIn(10, market)],
  })),
  'listing.setStatus': onCars(() => ({ status: 'paused' })),
  'listing.setRoutine': onCar(() => ({
    weeklyUse: [{ weekdays: [1], from: 480, to: 600 }],
    turnaroundMinutes: 30,
  })),
  'listing.delete': onCar(() => ({})),
  'listing.block': onCars(market => ({ plan: planIn(10, market) })),
  'listing.moveBlock': {
    by: host,
    input: async market => ({
      ...(await block(market)),
      plan: planIn(11, market),
    }),
  },
  'listing.removeBlock': { by: host, input: block },
  'damage.mark': { by: host, input: mark },
  'damage.repair': {
    by: host,
    input: market => market.host.call('damage.mark', mark(market)),
  },
  'damage.ofTrip': {
    by: [...parties, 'support'],
    suspended: true,
    input: ({ due }) => ({ bookingId: due.id }),
  },
  'damage.photo': {
    by: [...parties, 'support'],
    suspended: true,
    async input({ world, ...market }) {
      const car = await world.db.need('vehicles', market.returned.vehicleId);
      return {
        ...(await market.host.call('damage.mark', mark(market))),
        bookingId: (await world.book(market.renter, car)).id,
        size: 'small',
      };
    },
  },
};
