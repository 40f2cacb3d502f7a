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
  command?: string;
  response?: string;
}

const SMTP_TIMEOUT_MS = 20_000;

// The enhanced status codes of an unknown, malformed or disabled mailbox. Any other 5xx reply can
// mean that the relay or the sender is misconfigured, and that mail must outlast the repair.
const INVALID_RECIPIENT_REPLY = /^5\d\d[ -](5\.1\.(?:1|2|3|6|10)|5\.2\.1)\b/;

function findInvalidRecipientStatus({ command, response }: SmtpError): string | undefined {
  return command === 'RCPT TO' ? response?.match(INVALID_RECIPIENT_REPLY)?.[1] : undefined;
}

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
        const recipientStatus = findInvalidRecipientStatus(error as SmtpError);
        if (!recipientStatus) throw error;
        console.error(`Mail dropped: the recipient was rejected with ${recipientStatus}`);
      }
    },
  };
}
