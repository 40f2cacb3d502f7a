import { expect, onTestFinished, test, vi } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/mailer';
import { startSmtpServer } from '../support/processes';

/** Sends one mail to a real SMTP server that rejects its recipient. */
async function sendRejectedMail(responseCode: number, message: string): Promise<void> {
  const smtp = await startSmtpServer({
    onRcptTo: (_address, _session, done) =>
      done(Object.assign(new Error(message), { responseCode })),
  });
  onTestFinished(smtp.stop);
  const mailer = createSmtpMailer(smtp.url, 'advisory@example.test');
  await mailer.sendMail({ to: 'member@example.test', subject: 'A notice', text: 'A notice.' });
}

test('mail to an unknown mailbox is dropped, and logged without the address', async () => {
  const logError = vi.spyOn(console, 'error').mockReturnValue();
  onTestFinished(() => logError.mockRestore());

  await sendRejectedMail(550, '5.1.1 <member@example.test>: User unknown');

  expect(logError.mock.calls).toEqual([['Mail dropped: the recipient was rejected with 5.1.1']]);
});

test.each([
  [450, '4.2.0 Greylisted'],
  [530, '5.7.0 Authentication required'],
  [553, '5.1.8 Sender address rejected'],
  [550, 'relay not permitted'],
])('the reply %i %s fails the delivery, so that it is retried', async (responseCode, message) => {
  await expect(sendRejectedMail(responseCode, message)).rejects.toMatchObject({ responseCode });
});
