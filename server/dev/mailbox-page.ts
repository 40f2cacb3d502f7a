import type { FastifyInstance } from 'fastify';
import type { Mailbox } from '../test/stand-ins/mailbox';

const MAX_SHOWN_MESSAGES = 50;
const DIVIDER = `\n\n${'─'.repeat(72)}\n\n`;

/** Adds /mailbox. It is plain text, so nothing that a user wrote can become markup. */
export function addMailboxPage(server: FastifyInstance, mailbox: Mailbox): void {
  server.get('/mailbox', (_request, reply) => {
    const messages = mailbox.messages
      .slice(-MAX_SHOWN_MESSAGES)
      .reverse()
      .map(({ to, subject, text, attachments = [] }) =>
        [
          `To: ${to}`,
          `Subject: ${subject}`,
          ...attachments.map((file) => `Attached: ${file.filename}`),
          '',
          text,
        ].join('\n'),
      );
    const heading =
      'Development mailbox, newest first. Nothing is really sent. Reload for new mail.';
    return reply.type('text/plain; charset=utf-8').send([heading, ...messages].join(DIVIDER));
  });
}
