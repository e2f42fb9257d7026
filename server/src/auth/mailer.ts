import { createTransport } from 'nodemailer';
import { ApiError } from '../http/api-error.ts';

export type Mail = { to: string; subject: string; text: string };

export type Mailer = {
  /** Rejects with the ApiError `invalid_email` or `mail_unavailable`. */
  send(mail: Mail): Promise<void>;
};

const SMTP_STEP_TIMEOUT_MS = 5000;

/** Reply 501 and the enhanced codes 5.1.1 to 5.1.3 mean a bad address. Other refusals, such as 5.7.1, are relay faults. */
function isUnknownRecipient(error: unknown): boolean {
  const { command, response = '' } = error as { command?: string; response?: string };
  return command === 'RCPT TO' && /^(501|5\d\d[ -]5\.1\.[1-3]\b)/.test(response);
}

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: SMTP_STEP_TIMEOUT_MS,
    connectionTimeout: SMTP_STEP_TIMEOUT_MS,
    greetingTimeout: SMTP_STEP_TIMEOUT_MS,
    socketTimeout: SMTP_STEP_TIMEOUT_MS,
  });

  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({
          from,
          to: { name: '', address: to },
          subject,
          text,
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      } catch (cause) {
        throw new ApiError(isUnknownRecipient(cause) ? 'invalid_email' : 'mail_unavailable', { cause });
      }
    },
  };
}
