import type { Switches } from '../../standIns/switches';
import { Copyable, Section, Settings, type Labels } from './parts';
import type { SectionProps } from './useOverview';

const outage = { up: 'Up', down: 'Down' };

const labels: Labels<Switches> = {
  card: [
    'Card',
    {
      approve: 'Approves',
      decline: 'Declines',
      declineCapture: 'Holds, then fails',
    },
  ],
  car: [
    'Car',
    {
      confirm: 'Confirms',
      refuse: 'Refuses',
      never: 'Never answers',
      late: 'Opens late',
    },
  ],
  payouts: ['Payouts', { pay: 'Arrive', fail: 'Bounce' }],
  payoutAccounts: [
    'Payout accounts',
    { active: 'Approved', pending: 'Pending' },
  ],
  processor: ['Card processor', outage],
  push: ['Push service', outage],
  mail: ['Mail server', outage],
};

export function StandIns({ overview, steer }: SectionProps) {
  return (
    <Section title="Stand-ins">
      <Settings<Switches>
        labels={labels}
        values={overview.switches}
        onChange={change => steer('switches', change)}
      />
      <hr />
      <div className="row">
        <span>A card that pays</span>
        <Copyable text="4242 4242 4242 4242" />
      </div>
      <div className="row">
        <span>One with no funds</span>
        <Copyable text="4000 0000 0000 9995" />
      </div>
      <p className="hint">
        Any future expiry and CVC. Any six digits pair a car.
      </p>
    </Section>
  );
}
