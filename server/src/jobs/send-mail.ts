import type { Timestamp } from '@philanthropy/core/calendar/day';
import type { Mail } from '../adapters/mailer';
import type { Database } from '../db/connect';
import { getNow, type Services } from '../services';
import { enqueueJob, type Job } from './job';

interface MailPayload {
  encrypted_mail: string;
  expires_at?: Timestamp;
}

type TextMail = Omit<Mail, 'attachments'>;

const URGENT_PRIORITY = -10;

export const sendMailJob: Job<MailPayload> = {
  name: 'send-mail',
  async run(services, { encrypted_mail, expires_at }) {
    if (expires_at && expires_at < getNow(services)) return;
    await services.mailer.sendMail(
      JSON.parse(services.cipher.decryptText(encrypted_mail)) as TextMail,
    );
  },
};

/**
 * Queues `mail`, encrypted, in the caller's transaction. Mail with `expiresAt` carries a code:
 * it goes ahead of other mail, and is dropped once the code is useless.
 */
export function enqueueMail(
  db: Database,
  { cipher }: Pick<Services, 'cipher'>,
  mail: TextMail,
  expiresAt?: Timestamp,
): Promise<void> {
  const payload = {
    encrypted_mail: cipher.encryptText(JSON.stringify(mail)),
    expires_at: expiresAt,
  };
  return enqueueJob(db, sendMailJob, payload, expiresAt ? URGENT_PRIORITY : 0);
}
