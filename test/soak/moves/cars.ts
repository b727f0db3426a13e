import { hoursPlanOf } from '@domain/listing/blockPlan';
import { DAY, HOUR, nextQuarterHour } from '@domain/time';
import { CARS, publish } from '../cast';
import { host, isIn, onAccount, onBlock, onCar, self } from './rows';

const isListed = isIn('active', 'paused');
const isHostsBlock = (block, now) => block.reason === 'host' && block.end > now;

function blockPlan(vehicleId, { soak }) {
  const start = nextQuarterHour(soak.now() + soak.luck.wait(HOUR, 4 * DAY));
  const end = start + soak.luck.whole(1, 5) * HOUR;
  const { timezone } = soak.records.get('vehicles', vehicleId);
  return { plan: hoursPlanOf({ start, end }, timezone) };
}

const settingStatus = (weight, fits, status) => ({
  ...onCar(weight, host, fits),
  action: 'listing.setStatus',
  input: car => ({ vehicleIds: [car.id], status }),
});

export const carMoves = {
  'listing.publish a new car': {
    ...onAccount(
      3,
      self,
      (user, _now, { records }) =>
        !user.isSupport &&
        records.all('vehicles').filter(isListed).length < CARS,
    ),
    play: (user, turn) => publish(turn, turn.soak.newId('car'), user.id),
  },
  'listing.publish new terms': {
    ...onCar(1, host, isListed),
    play: (car, turn) => publish(turn, car.id, car.hostId),
  },
  'listing.setStatus paused': settingStatus(0.5, isIn('active'), 'paused'),
  'listing.setStatus active': settingStatus(2, isIn('paused'), 'active'),
  'listing.setRoutine': onCar(0.5, host, isListed, (_car, { soak }) => ({
    turnaroundMinutes: soak.luck.pick([0, 30, 60]),
    weeklyUse: [{ weekdays: [soak.luck.whole(0, 6)], from: 480, to: 600 }],
  })),
  'listing.delete': onCar(
    0.7,
    host,
    car => isListed(car) && car.booked.length < 2,
  ),
  'listing.block': {
    ...onCar(1, host, isListed),
    input: (car, turn) => ({
      vehicleIds: [car.id],
      ...blockPlan(car.id, turn),
    }),
  },
  'listing.moveBlock': onBlock(0.7, host, isHostsBlock, (block, turn) =>
    blockPlan(block.vehicleId, turn),
  ),
  'listing.removeBlock': onBlock(0.7, host, isHostsBlock),
};
