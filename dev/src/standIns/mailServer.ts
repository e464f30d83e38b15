import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  id: number;
  to: string;
  subject: string;
  text: string;
}

export interface MailServer {
  url: string;
  /** Newest first. */
  inbox: ReceivedMail[];
  getLatestCode(email: string): string;
  /** Makes RCPT TO fail for `email` with an enhanced status code, such as 5.1.1. */
  rejectRecipient(email: string, statusCode: string): void;
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every message in memory. */
export async function startMailServer(): Promise<MailServer> {
  const inbox: ReceivedMail[] = [];
  const statusCodesByRecipient = new Map<string, string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      const statusCode = statusCodesByRecipient.get(address);
      callback(
        statusCode ? new Error(`${statusCode} <${address}>: rejected`) : null,
      );
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          inbox.unshift({ id: inbox.length, to: address, subject, text });
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error =>
    console.warn(`SMTP stand-in: ${error.message}`),
  );
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    inbox,
    getLatestCode(email) {
      const code = inbox
        .find(mail => mail.to === email)
        ?.subject.match(/\d{6}/)?.[0];
      if (!code) {
        throw new Error(`The inbox has no sign-in code for ${email}`);
      }
      return code;
    },
    rejectRecipient(email, statusCode) {
      statusCodesByRecipient.set(email, statusCode);
    },
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
