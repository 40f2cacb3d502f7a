import type { Mail, Mailer } from '../../src/adapters/mailer';

/** Keeps mail in memory instead of sending it. */
export interface Mailbox extends Mailer {
  messages: Mail[];
  onMail?: (mail: Mail) => void;
  listMail(to: string): Mail[];
}

export function createMailbox(): Mailbox {
  const mailbox: Mailbox = {
    messages: [],
    sendMail(mail) {
      mailbox.messages.push(mail);
      mailbox.onMail?.(mail);
      return Promise.resolve();
    },
    listMail: (to) => mailbox.messages.filter((mail) => mail.to === to),
  };
  return mailbox;
}

export function extractCode(mail: Pick<Mail, 'text'> | undefined): string | undefined {
  return mail?.text.match(/code is (\d{8})\b/)?.[1];
}
