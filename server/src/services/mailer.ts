import { createTransport } from 'nodemailer';
import { ApiError, getErrorMessage } from '../errors';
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
/** RFC 3463: an unknown mailbox, an unknown domain or a malformed address. */
const BAD_RECIPIENT_STATUS_PATTERN = /\b5\d\d[ -]5\.1\.[123]\b/;

function toDeliveryError(error: unknown, recipient: string): ApiError {
  // The response often quotes the address, which must stay out of the log.
  const response = getErrorMessage(error).replaceAll(recipient, 'RECIPIENT');
  if (BAD_RECIPIENT_STATUS_PATTERN.test(response)) {
    return new ApiError('invalid_input', 'email: no mailbox has this address');
  }
  return new ApiError(
    'unavailable',
    'The SMTP server did not accept the message',
    { cause: new Error(response) },
  );
}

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
        throw toDeliveryError(error, mail.to);
      }
    },
  };
}
