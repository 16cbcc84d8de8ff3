import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

const USERNAME = 'shopbell';
const PASSWORD = 'mail-password';

/** A real SMTP server that keeps the latest mail to each address. */
export class MailServer {
  private readonly mailByRecipient = new Map<string, string>();

  private readonly smtpServer = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onAuth({ username, password }, _session, callback) {
      const isValid = username === USERNAME && password === PASSWORD;
      callback(isValid ? null : new Error('invalid credentials'), { user: username });
    },
    onData: async (stream, session, callback) => {
      const mail = await text(stream);
      session.envelope.rcptTo.forEach(({ address }) => this.mailByRecipient.set(address, mail));
      callback();
    },
  });

  static async start(): Promise<MailServer> {
    const mailServer = new MailServer();
    await once(mailServer.smtpServer.listen(0, '127.0.0.1'), 'listening');
    return mailServer;
  }

  get settings() {
    const { port } = this.smtpServer.server.address() as AddressInfo;
    return {
      SMTP_URL: `smtp://${USERNAME}:${PASSWORD}@127.0.0.1:${port}`,
      MAIL_FROM: 'Shopbell <hello@example.com>',
    };
  }

  /** Returns the raw message, headers included. */
  getLatestMail(recipient: string): string {
    return this.mailByRecipient.get(recipient) ?? '';
  }

  stop() {
    this.smtpServer.close();
  }
}
