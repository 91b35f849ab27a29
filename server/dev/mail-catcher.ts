import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '../src/common/mailer.js';
import { getListeningPort } from '../src/http-server.js';

export interface MailCatcher {
  url: string;
  mails: Mail[];
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port that keeps each mail in memory. */
export async function startMailCatcher(onMail?: (mail: Mail) => void): Promise<MailCatcher> {
  const mails: Mail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = { to: session.envelope.rcptTo[0].address, subject, text };
        mails.push(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${getListeningPort(server)}`,
    mails,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
