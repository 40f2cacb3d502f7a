import { DAY_MS } from '@philanthropy/core/calendar/day';
import { outcomeRequestEndpoints as endpoints } from '@philanthropy/core/outcome-requests/endpoints';
import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { runJobsDuringMailOutage } from '../support/mail-outage';
import { createGrantWithContact, readReportingToken } from '../support/outcome-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

let grant;
let contactEmail;
beforeEach(async () => {
  ({ grant, contactEmail } = await createGrantWithContact(app, { paid_on: '2025-12-31' }));
});

afterEach(() => {
  app.clock.setTime(new Date());
});

function readLink(token) {
  return app.anonymous.request(endpoints.readOutcomeLink, { token });
}

function submitReport(token) {
  return app.anonymous.request(endpoints.submitOutcomeReport, { token, summary: 'It went well.' });
}

async function dumpDatabase() {
  const { rows } = await sql`
    SELECT query_to_xml(format('SELECT * FROM %I.%I', schemaname, tablename), true, false, '')
    FROM pg_tables WHERE schemaname IN ('public', 'graphile_worker')
  `.execute(app.db);
  return JSON.stringify(rows);
}

test('the link shows the terms of the letter and nothing else', async () => {
  expect((await readLink(await readReportingToken(app, contactEmail))).body).toEqual({
    organisation_name: 'Philanthropy Membership',
    nonprofit_name: grant.nonprofit_name,
    terms: [
      { label: 'From', text: 'A donor who wishes to remain anonymous' },
      { label: 'Amount', text: '$500.00' },
      { label: 'Purpose', text: 'Saturday classes' },
      { label: 'To be used', text: 'Wherever it is needed most' },
      { label: 'Paid on', text: '31 Dec 2025' },
      { label: 'Reference', text: expect.stringMatching(/^G-\d{6}$/) },
    ],
    is_used: false,
  });
});

test('the token is not readable in the database or the job queue', async () => {
  const dump = await dumpDatabase();

  expect(dump).toContain('encrypted_token');
  expect(dump).not.toContain(await readReportingToken(app, contactEmail));
});

test('an unknown token is not found', async () => {
  expect((await readLink('0'.repeat(48))).status).toBe(404);
});

test.each([
  [360, 200],
  [370, 404],
])('after %i days, a report answers %i', async (dayCount, expected) => {
  const token = await readReportingToken(app, contactEmail);

  app.clock.advanceTime(dayCount * DAY_MS);

  expect((await submitReport(token)).status).toBe(expected);
});

test('of simultaneous reports on one link, one is accepted', async () => {
  const token = await readReportingToken(app, contactEmail);

  const responses = await Promise.all([1, 2, 3, 4].map(() => submitReport(token)));

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409, 409]);
});

test('a used link does not reveal that its report was discarded', async () => {
  const token = await readReportingToken(app, contactEmail);
  await submitReport(token);

  await app.staff.call(endpoints.discardOutcomeReport, { id: grant.id });

  expect((await submitReport(token)).body).toEqual({
    error: 'invalid_transition',
    status: 'submitted',
  });
});

test('asking again replaces the link', async () => {
  const firstToken = await readReportingToken(app, contactEmail);

  await app.staff.call(endpoints.sendOutcomeRequest, { id: grant.id });

  expect((await readLink(firstToken)).status).toBe(404);
  expect((await readLink(await readReportingToken(app, contactEmail))).status).toBe(200);
});

test('a waived request still accepts a report', async () => {
  await app.staff.call(endpoints.waiveOutcomeRequest, { id: grant.id });

  expect((await submitReport(await readReportingToken(app, contactEmail))).status).toBe(200);
});

test('a letter that a mail outage delayed arrives with a working link', async () => {
  await runJobsDuringMailOutage(app);

  expect((await readLink(await readReportingToken(app, contactEmail))).status).toBe(200);
});
