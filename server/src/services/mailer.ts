import { createTransport } from 'nodemailer';
import { ApiError } from '../errors';
import { isLoopbackUrl, type Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 8_000;

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !isLoopbackUrl(smtpUrl),
    // A local relay often offers STARTTLS with a self-signed certificate.
    ignoreTLS: isLoopbackUrl(smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send(mail) {
      try {
        await transport.sendMail({ ...mail, from: mailFrom });
      } catch (error) {
        throw new ApiError(
          'unavailable',
          'The SMTP server did not accept the message',
          { cause: error },
        );
      }
    },
  };
}
