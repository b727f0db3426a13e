import { keyPath } from '@/components/BrandMark/keyPath';
import { Accounts } from './Accounts';
import { Clock } from './Clock';
import { Guide } from './Guide';
import { Mailbox } from './Mailbox';
import { PhoneSettings } from './PhoneSettings';
import { StandIns } from './StandIns';
import { useOverview } from './useOverview';

export function Panel() {
  const { overview, isStopped, steer } = useOverview();
  return (
    <main className="panel" aria-label="Dev panel">
      <header>
        <svg viewBox="-28 -28 156 156" aria-hidden>
          <path d={keyPath} fillRule="evenodd" />
        </svg>
        <h1>
          Kerbkey <span>dev panel</span>
        </h1>
        <p role="status" className={isStopped ? 'stopped' : 'hint'}>
          {isStopped
            ? 'Stopped. Start it again with npm run dev.'
            : 'No real card, car or mail is involved.'}
        </p>
      </header>
      {overview && (
        <div className="columns" inert={isStopped}>
          <div>
            <Guide hasDemoData={overview.hasDemoData} />
            <Accounts overview={overview} steer={steer} />
            <Clock overview={overview} steer={steer} />
          </div>
          <div>
            <Mailbox overview={overview} />
            <PhoneSettings steer={steer} />
            <StandIns overview={overview} steer={steer} />
          </div>
        </div>
      )}
    </main>
  );
}
