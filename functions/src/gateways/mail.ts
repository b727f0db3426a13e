import { SECOND } from '@domain/time';
import type { ReadSetting } from '../core/settings';
import { GatewayDown } from './http';

export type Mail = {
  /** Plain text only, so that users' words can never become markup. */
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
};

export const smtpMail = (setting: ReadSetting): Mail => ({
  async send({ to, subject, text }) {
    const from = setting('MAIL_FROM');
    // Loaded on first use, since most calls send no mail.
    const { createTransport } = await import('nodemailer');
    const transport = createTransport({
      url: setting('SMTP_URL'),
      connectionTimeout: 4 * SECOND,
      greetingTimeout: 4 * SECOND,
      socketTimeout: 10 * SECOND,
    });
    try {
      await transport.sendMail({
        from,
        to: { name: '', address: to },
        subject,
        text,
      });
    } catch (error) {
      // The mail server's own words may quote the address, so only its code is kept.
      throw new GatewayDown(`SMTP: ${(error as { code?: string }).code}`);
    }
  },
});
