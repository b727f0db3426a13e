import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '@server/gateways/mail';

/** A real SMTP server that hands what it receives to the stand-in mailbox. */
export const catchMail = (mailbox: Mail) =>
  new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream)
        .then(({ subject = '', text = '' }) =>
          mailbox.send({ to, subject, text: text.trim() }),
        )
        .then(() => done(), done);
    },
  }).on('error', error => console.error(`The mail catcher: ${error.message}`));
