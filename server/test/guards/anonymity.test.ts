import type { LightMyRequestResponse } from 'fastify';
import { beforeAll, expect, test } from 'vitest';
import type { Mail } from '../../src/adapters/mailer';
import type { RawRequest } from '../support/raw-request';
import { readPdf } from '../support/read-pdf';
import { MARKER, type CallerKind } from './fixture/callers';
import { NONPROFIT_EMAIL } from './fixture/grant-calls';
import { getResult } from './fixture/sandbox';
import { setUpFixture } from './fixture/set-up-fixture';

const { app, calls, callers, fund, otherFund, sendRequests } = await setUpFixture();
const { reference } = await app.db
  .selectFrom('funds')
  .select('reference')
  .where('id', '=', fund.id)
  .executeTakeFirstOrThrow();

/** The owner's names and addresses, their ID, and their fund's ID and bank reference. */
const IDENTIFIERS = new RegExp([MARKER, fund.owner.id, fund.id, reference].join('|'), 'i');

async function extractText(content: Buffer): Promise<string> {
  const text = content.toString();
  return text.startsWith('%PDF') ? JSON.stringify(await readPdf(content)) : text;
}

async function readResponse({ headers, rawPayload }: LightMyRequestResponse): Promise<string> {
  return JSON.stringify(headers) + (await extractText(rawPayload));
}

async function readMail({ subject, text, attachments = [] }: Mail): Promise<string> {
  const files = attachments.map(async (file) => file.filename + (await extractText(file.content)));
  return [subject, text, ...(await Promise.all(files))].join('\n');
}

/** The URLs of those `requests` whose response identifies the owner. */
async function findDisclosures(requests: RawRequest[]): Promise<string[]> {
  const { responses } = await sendRequests(requests);
  const texts = await Promise.all(responses.map(readResponse));
  return requests
    .filter((_, index) => IDENTIFIERS.test(String(texts[index])))
    .map(({ url }) => url);
}

function buildRequest(key: string, kind: CallerKind): RawRequest {
  const call = calls.find((candidate) => candidate.key === key);
  if (!call) throw new Error(`${key} is in no call table`);
  return call.buildRequest(kind);
}

// The owner makes every write that is open to them, and each one is announced.
beforeAll(async () => {
  for (const { key, audience } of calls) {
    if (audience.owner !== 'ok' || key.startsWith('GET')) continue;
    expect(getResult(await app.server.inject(buildRequest(key, 'owner'))), key).toBe('ok');
    await app.runJobs();
  }
});

test.each(['GET /fund', 'GET /reports.pdf', 'GET /funds/grants.csv'])(
  'the search finds the owner in what a delegate gets from %s',
  async (key) => {
    expect(await findDisclosures([buildRequest(key, 'viewer')])).toHaveLength(1);
  },
);

test.each<CallerKind>(['noToken', 'newUser', 'pending', 'removedDelegate', 'otherMember'])(
  'no response to %s identifies the owner',
  async (kind) => {
    expect(await findDisclosures(calls.map((call) => call.buildRequest(kind)))).toEqual([]);
  },
);

test('no response about the own fund of a member in the same pool identifies the owner', async () => {
  const requests = calls.map((call) => call.buildRequest('otherMember', { fund_id: otherFund.id }));

  expect(await findDisclosures(requests)).toEqual([]);
});

test.each([
  'GET /grants/{id}/letter.pdf',
  'GET /exports/360giving.json',
  'POST /payment-runs/{id}/payments.csv',
])('%s, which leaves the organisation, does not identify the owner', async (key) => {
  const response = await app.server.inject(buildRequest(key, 'staff'));
  const text = await readResponse(response);

  expect(text).toContain('Riverbend Youth Arts');
  expect(text).not.toMatch(IDENTIFIERS);
});

test.each([
  ['the nonprofit', NONPROFIT_EMAIL],
  ['an unrelated member', callers.otherMember.email],
  ['an invited applicant', callers.pending.email],
  ['an invited stranger', 'agent@example.test'],
])('no mail to %s identifies the owner', async (_recipient, email) => {
  const texts = await Promise.all(app.mailer.listMail(email).map(readMail));

  expect(texts).not.toEqual([]);
  expect(texts.join('\n')).not.toMatch(IDENTIFIERS);
});

test('no mail subject identifies the owner, whoever receives it', () => {
  expect(app.mailer.messages.map((mail) => mail.subject).join('\n')).not.toMatch(IDENTIFIERS);
});
