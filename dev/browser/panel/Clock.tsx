import { useState } from 'react';
import { deadlines } from '@domain/booking/deadlines';
import { DAY, HOUR, MINUTE, QUARTER_HOUR } from '@domain/time';
import type { Overview } from '../../stack/overview';
import { Section } from './parts';
import { wordDistance, wordTime } from './times';
import type { SectionProps } from './useOverview';
import { usePhone } from './usePhone';

const steps = {
  '+15 min': QUARTER_HOUR,
  '+1 h': HOUR,
  '+1 day': DAY,
  '+3 days': 3 * DAY,
};

function wordStanding(
  { status, start, end }: Overview['trips'][number],
  now: number,
) {
  if (status === 'requested') {
    return 'Waits for its host';
  }
  if (status === 'active') {
    return `Due back ${wordDistance(end - now)}`;
  }
  return now < deadlines.checkInOpens({ start })
    ? `Starts ${wordDistance(start - now)}`
    : 'Check-in is open';
}

export function Clock({ overview: { now, trips }, steer }: SectionProps) {
  const zone = usePhone().place?.timezone ?? 'UTC';
  const [isMoving, setMoving] = useState(false);
  const isMoved = Math.abs(now - Date.now()) > MINUTE;

  function moveTo(time: number) {
    setMoving(true);
    return steer('clock', { time })
      .then(() => steer('sweep', {}))
      .finally(() => setMoving(false));
  }

  // A jump stops short, since a return that is a minute late is charged for.
  const jump = (label: string, time: number, isPossible: boolean) => (
    <button
      disabled={!isPossible || time - QUARTER_HOUR <= now}
      onClick={() => moveTo(time - QUARTER_HOUR)}
    >
      {label}
    </button>
  );

  return (
    <Section
      title="Clock"
      aside={
        <time className={isMoved ? 'moved' : ''} title={zone}>
          {wordTime(now, zone)}
        </time>
      }
    >
      <fieldset disabled={isMoving}>
        <div className="steps">
          <button disabled={!isMoved} onClick={() => moveTo(Date.now())}>
            Now
          </button>
          {Object.entries(steps).map(([label, step]) => (
            <button key={label} onClick={() => moveTo(now + step)}>
              {label}
            </button>
          ))}
        </div>
        {trips.map(trip => (
          <div
            key={trip.id}
            className="row trip"
            role="group"
            aria-label={trip.carName}
          >
            <span className="lines">
              <b>{trip.carName}</b>
              <small>{wordStanding(trip, now)}</small>
            </span>
            {jump('To check-in', trip.start, trip.status === 'confirmed')}
            {jump('To end', trip.end, trip.status === 'active')}
          </div>
        ))}
      </fieldset>
    </Section>
  );
}
