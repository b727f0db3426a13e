import { Copyable, Section } from './parts';
import { wordDistance } from './times';
import type { SectionProps } from './useOverview';

const codeIn = (subject: string) => /^\d{6}\b/.exec(subject)?.[0];

export function Mailbox({
  overview: { mailbox, now },
}: Pick<SectionProps, 'overview'>) {
  const code = mailbox.map(({ subject }) => codeIn(subject)).find(Boolean);
  return (
    <Section
      title="Mailbox"
      aside={
        code && (
          <span className="code">
            Latest code <Copyable key={code} text={code} />
          </span>
        )
      }
    >
      <div className="letters">
        {mailbox.length === 0 && (
          <p className="hint">Sign-in codes and urgent notices arrive here.</p>
        )}
        {mailbox.map(({ id, to, subject, text, at }) => (
          <details key={id} name="letter">
            <summary className="lines">
              <b>{subject}</b>{' '}
              <small>
                {to} · {wordDistance(at - now)}
              </small>
            </summary>
            <p>{text}</p>
          </details>
        ))}
      </div>
    </Section>
  );
}
