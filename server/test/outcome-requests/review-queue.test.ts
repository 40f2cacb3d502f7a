import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { outcomeRequestEndpoints as endpoints } from '@philanthropy/core/outcome-requests/endpoints';
import { OUTCOME_QUEUES } from '@philanthropy/core/outcome-requests/schemas';
import { outcomeEndpoints } from '@philanthropy/core/outcomes/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { createGrant } from '../support/giving-factories';
import { createGrantWithContact, readReportingToken } from '../support/outcome-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

const REPORT = { summary: 'We ran 30 classes.', metric_label: 'classes', metric_value: 30 };

function setDay(day) {
  app.clock.setTime(`${day}T12:00:00Z`);
}

let fund;
let grant;
let contactEmail;
beforeEach(async () => {
  setDay('2030-01-15');
  ({ fund, grant, contactEmail } = await createGrantWithContact(app));
});

async function submitReport() {
  const token = await readReportingToken(app, contactEmail);
  await app.anonymous.call(endpoints.submitOutcomeReport, { token, ...REPORT });
}

function requestAsStaff(endpoint, input = {}) {
  return app.staff.request(endpoint, { id: grant.id, ...input });
}

async function listQueuesWithGrant() {
  const pages = await Promise.all(
    OUTCOME_QUEUES.map((queue) => app.staff.call(endpoints.listOutcomeQueue, { queue })),
  );
  return OUTCOME_QUEUES.filter((_, index) => pages[index].items.some(({ id }) => id === grant.id));
}

async function listMemberOutcomes() {
  return (await fund.owner.call(outcomeEndpoints.listOutcomes)).items;
}

test.each([
  ['2030-07-15', 'not_yet_due'],
  ['2030-07-16', 'overdue'],
])('on %s, a request of 15 January is %s', async (day, expected) => {
  setDay(day);

  expect(await listQueuesWithGrant()).toEqual([expected]);
});

test('a report joins the review queue', async () => {
  await submitReport();

  expect(await listQueuesWithGrant()).toEqual(['submitted']);
});

test('the member does not see a report before its review', async () => {
  await submitReport();

  expect(await listMemberOutcomes()).toEqual([]);
});

test('publishing gives the member the edited text, dated when the nonprofit reported', async () => {
  setDay('2030-03-31');
  await submitReport();
  setDay('2030-04-02');

  await requestAsStaff(endpoints.publishOutcomeReport, {
    ...REPORT,
    summary: 'Thirty classes ran.',
  });

  expect(await listMemberOutcomes()).toMatchObject([
    {
      summary: 'Thirty classes ran.',
      metric_value: 30,
      reported_on: '2030-03-31',
      source: 'nonprofit',
    },
  ]);
});

test('publishing twice at once makes one outcome', async () => {
  await submitReport();

  await Promise.all([1, 2].map(() => requestAsStaff(endpoints.publishOutcomeReport, REPORT)));

  expect(await listMemberOutcomes()).toHaveLength(1);
});

test('a discarded report cannot be published', async () => {
  await submitReport();
  await requestAsStaff(endpoints.discardOutcomeReport);

  expect((await requestAsStaff(endpoints.publishOutcomeReport, REPORT)).body).toEqual({
    error: 'invalid_transition',
    status: 'discarded',
  });
});

test.each([
  ['2030-02-01', '2030-07-15'],
  ['2030-09-10', '2030-10-10'],
])('asking again on %s makes the report due on %s', async (day, due_on) => {
  setDay(day);

  expect((await requestAsStaff(endpoints.sendOutcomeRequest)).body).toMatchObject({
    due_on,
    request_count: 2,
  });
});

test('staff cannot ask again while a report waits for review', async () => {
  await submitReport();

  expect((await requestAsStaff(endpoints.sendOutcomeRequest)).status).toBe(409);
});

test('an outcome that staff record takes the request off the queues', async () => {
  await requestAsStaff(outcomeEndpoints.recordOutcome, { ...REPORT, reported_on: '2030-01-15' });

  expect(await listQueuesWithGrant()).toEqual([]);
});

test('a grant to a nonprofit with no contact has no request', async () => {
  const { id } = await createGrant(app, fund, { status: 'paid' });

  expect((await requestAsStaff(endpoints.getOutcomeRequest, { id })).body).toEqual({
    request: null,
  });
});

test('asking needs a contact address', async () => {
  const { id } = await createGrant(app, fund, { status: 'paid' });

  expect((await requestAsStaff(endpoints.sendOutcomeRequest, { id })).body).toEqual({
    error: 'no_contact_email',
  });
});

test('a contact that is added after payment can be sent the letter', async () => {
  const { id, nonprofit_id } = await createGrant(app, fund, { status: 'paid' });
  await app.staff.call(nonprofitEndpoints.updateNonprofit, {
    id: nonprofit_id,
    contact_email: 'late@example.test',
  });

  await requestAsStaff(endpoints.sendOutcomeRequest, { id });
  await app.runJobs();

  expect(app.mailer.listMail('late@example.test')).toMatchObject([
    { subject: 'Your grant letter' },
  ]);
});
