import { formatDay } from '@philanthropy/core/calendar/format-day';
import type { OutcomeRequest } from '@philanthropy/core/outcome-requests/schemas';
import type { Mail } from '../../adapters/mailer';
import type { Job } from '../../jobs/job';
import { getLetterContent, type LetterContent } from '../grant-letters/get-letter-content';
import { LETTER_FILE_NAME, renderLetter } from '../grant-letters/render-letter';
import { selectRequestByToken } from './queries';

/**
 * The token is the URL fragment, which reaches no access log. The query differs for every link,
 * because the router ignores a link pasted into an open tab if only its fragment is new.
 */
function buildLinkUrl(
  publicUrl: string,
  request: { sequence: number; request_count: number },
  token: string,
): string {
  return `${publicUrl}/report-outcome?request=${request.sequence}-${request.request_count}#${token}`;
}

function composeMail(
  { letterhead, nonprofitName, terms }: LetterContent,
  request: OutcomeRequest,
  linkUrl: string,
): Pick<Mail, 'subject' | 'text'> {
  const isReminder = request.request_count > 1;
  const paragraphs = [
    `Dear ${nonprofitName},`,
    isReminder
      ? 'We would be glad to hear how this grant is being used. Its letter is attached again.'
      : 'We are pleased to confirm this grant. Its letter is attached.',
    terms.map(({ label, text }) => `${label}: ${text}`).join('\n'),
    `Please tell us what it made possible by ${formatDay(request.due_on)}. It takes a few minutes, and you need no account:`,
    linkUrl,
    `This link is private to you, and works until ${formatDay(request.expires_on)}.${isReminder ? ' It replaces the earlier one.' : ''}`,
    `With best wishes,\n${letterhead.issuer}`,
  ];
  return {
    subject: isReminder ? 'What has your grant made possible?' : 'Your grant letter',
    text: paragraphs.join('\n\n'),
  };
}

export const mailGrantLetterJob: Job<{ encrypted_token: string }> = {
  name: 'mail-grant-letter',
  async run(services, { encrypted_token }) {
    const { db, cipher, config, mailer } = services;
    const token = cipher.decryptText(encrypted_token);
    const request = await selectRequestByToken(db, services, token)
      .select('nonprofits.contact_email')
      .executeTakeFirst();
    // The link was replaced or has expired, or staff have removed the contact.
    if (!request?.contact_email) return;

    const content = await getLetterContent(db, request.id);
    await mailer.sendMail({
      to: request.contact_email,
      ...composeMail(content, request, buildLinkUrl(config.publicUrl, request, token)),
      attachments: [
        {
          filename: LETTER_FILE_NAME,
          contentType: 'application/pdf',
          content: await renderLetter(content),
        },
      ],
    });
  },
};
