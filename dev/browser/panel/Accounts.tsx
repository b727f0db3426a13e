import { photoFileId } from '@domain/records/photos';
import { demoAccounts } from '../../demo/catalogue/people';
import { functionsUrl, portsFrom } from '../../stack/addresses';
import type { Overview } from '../../stack/overview';
import { switchAccount } from '../accountSwitch';
import { Section } from './parts';
import type { SectionProps } from './useOverview';

type Account = Overview['accounts'][number];

const photos = `${functionsUrl(portsFrom(Number(location.port)))}/photo`;

const signInAs = ({ id, isHost, isSupport }: Account) =>
  switchAccount(
    id,
    isHost
      ? { role: 'host', path: '/hosting' }
      : { role: 'renter', path: isSupport ? '/desk' : '/' },
  );

export function Accounts({ overview, steer }: SectionProps) {
  const { accounts, rentersHostId, userId } = overview;
  const accountOf = (id?: string) => accounts.find(each => each.id === id);
  const featured = {
    Renter: accountOf(demoAccounts.renter),
    'Renter’s host': accountOf(rentersHostId),
    Host: accountOf(demoAccounts.host),
    Support: accountOf(demoAccounts.support),
  };
  const pending = accounts.filter(account => account.hasPendingLicence);
  const anyone = (
    <select
      aria-label="Any account"
      value={userId ?? ''}
      onChange={({ target }) => signInAs(accountOf(target.value)!)}
    >
      <option value="" disabled>
        Anyone else…
      </option>
      {accounts.map(({ id, name }) => (
        <option key={id} value={id}>
          {name}
        </option>
      ))}
    </select>
  );

  return (
    <Section title="Sign in as" aside={accounts.length > 0 && anyone}>
      {accounts.length === 0 && (
        <p className="hint">
          Nobody yet. Sign up in the app with any e-mail address; its code
          arrives in the mailbox.
        </p>
      )}
      <div className="accounts">
        {Object.entries(featured).map(
          ([part, account]) =>
            account && (
              <button
                key={part}
                aria-pressed={account.id === userId}
                onClick={() => signInAs(account)}
              >
                {account.avatarUrl && (
                  <img
                    alt=""
                    src={`${photos}/${photoFileId(account.avatarUrl, 'small')}`}
                  />
                )}
                <span className="lines">
                  <b>{part}</b> <small>{account.name}</small>
                </span>
              </button>
            ),
        )}
      </div>
      {pending.length > 0 && (
        <div className="row">
          <span>Verify a licence</span>
          {pending.map(({ id, name }) => (
            <button
              key={id}
              aria-label={`Verify the licence of ${name}`}
              onClick={() => steer('verify-licence', { userId: id })}
            >
              {name}
            </button>
          ))}
        </div>
      )}
    </Section>
  );
}
