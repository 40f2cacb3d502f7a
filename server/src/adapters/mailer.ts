import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  /** Never holds a name or an amount. */
  subject: string;
  text: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface Mailer {
  /** Rejects when a later attempt could succeed. */
  sendMail(mail: Mail): Promise<void>;
}

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

const SMTP_TIMEOUT_MS = 20_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  // The defaults of 2 and 10 minutes would let one stalled connection hold up sign-in codes.
  url.searchParams.set('connectionTimeout', String(SMTP_TIMEOUT_MS));
  url.searchParams.set('socketTimeout', String(SMTP_TIMEOUT_MS));
  const transport = createTransport(url.href, { from });

  return {
    async sendMail({ to, ...content }) {
      try {
        await transport.sendMail({ ...content, to: { name: '', address: to } });
      } catch (error) {
        // The original message can quote the recipient, and job errors are stored and logged.
        const { code, command, responseCode } = error as SmtpError;
        throw new Error(`SMTP delivery failed: ${JSON.stringify({ code, command, responseCode })}`);
      }
    },
  };
}
