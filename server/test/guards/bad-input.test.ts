import { compileSchema } from '@philanthropy/core/api/compile-schema';
import { getEndpointKey } from '@philanthropy/core/api/endpoint';
import fc from 'fast-check';
import type Joi from 'joi';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { features } from '../../src/features/features';
import { buildRawRequest, type RawRequest } from '../support/raw-request';
import {
  BAD_VALUES,
  FUZZ_SCALE,
  FUZZ_SEED,
  listBoundaryTexts,
  MARKUP_TEXT,
  OVERSIZED_JSON,
  UNKNOWN_ID,
} from './bad-values';
import type { CallerKind } from './fixture/callers';
import type { Call } from './fixture/create-calls';
import { setUpFixture } from './fixture/set-up-fixture';

const { app, calls, sendRequests } = await setUpFixture();

const PREFERRED_CALLERS: CallerKind[] = ['owner', 'staff', 'viewer', 'newUser', 'unenrolledStaff'];
/** Text fields that must match something known, so other text in them stops the write. */
const LOOKUP_FIELDS = ['cause', 'time_zone', 'token'];

const inputSchemas = new Map(
  features
    .flatMap((feature) => feature.routes)
    .map(({ endpoint }) => [getEndpointKey(endpoint), compileSchema(endpoint.input)]),
);

interface Field {
  call: Call;
  name: string;
  schema: Joi.Schema;
  /** Set for free text. */
  maxLength?: number;
}

function describeField(call: Call, name: string, schema: Joi.Schema): Field {
  const limit = JSON.stringify(schema.describe().flags).match(/At most (\d+) characters/)?.[1];
  return { call, name, schema, maxLength: limit && name !== 'cursor' ? Number(limit) : undefined };
}

const fields = calls.flatMap((call): Field[] => {
  const input = inputSchemas.get(call.key);
  if (!input) return [];
  const names = Object.keys(input.describe().keys ?? {}).filter((name) => name !== 'file');
  return names.map((name) => describeField(call, name, input.extract(name)));
});

/** A request by a caller who passes the access check. */
function buildRequest(call: Call, overrides = {}): RawRequest {
  const kind = PREFERRED_CALLERS.find((candidate) => call.audience[candidate] === 'ok');
  if (!kind) throw new Error(`${call.key} admits none of PREFERRED_CALLERS`);
  return call.buildRequest(kind, overrides);
}

function sampleValues(values: unknown[], count: number, seed: number): unknown[] {
  const length = Math.min(count * FUZZ_SCALE, values.length);
  const subsets = fc.shuffledSubarray(values, { minLength: length, maxLength: length });
  return fc.sample(subsets, { seed, numRuns: 1 }).flat();
}

/** Values that the schema accepts are sampled apart, since only they reach the use case. */
function pickValues(field: Field): unknown[] {
  const { schema, maxLength } = field;
  const seed = FUZZ_SEED * fields.length + fields.indexOf(field);
  const isAccepted = (value: unknown) =>
    !schema.validate(value, { errors: { render: false } }).error;
  const acceptedValues = BAD_VALUES.filter(isAccepted);
  const refusedValues = BAD_VALUES.filter((value) => !acceptedValues.includes(value));
  return [
    ...sampleValues(acceptedValues, 2, seed),
    ...sampleValues(refusedValues, 1, seed),
    ...sampleValues(maxLength ? listBoundaryTexts(maxLength) : [], 1, seed),
  ];
}

/** Describes each request with an unexpected status, and each table that a refusal wrote to. */
async function findFaults(requests: RawRequest[], isExpected: (status: number) => boolean) {
  const { responses, changedTables } = await sendRequests(requests);
  const faults = responses.flatMap(({ statusCode }, index) => {
    const { method, url, body = '' } = requests[index] as RawRequest;
    return isExpected(statusCode) ? [] : `${statusCode} ${method} ${url} ${body}`.slice(0, 400);
  });
  return [...faults, ...changedTables];
}

for (const call of calls) {
  const callFields = fields.filter((field) => field.call === call);
  if (callFields.length === 0) continue;

  test(`${call.key} answers bad values without a 500 or a partial write`, async () => {
    const requests = callFields.flatMap((field) =>
      pickValues(field).map((value) => buildRequest(call, { [field.name]: value })),
    );

    expect(await findFaults(requests, (status) => status < 500)).toEqual([]);
  });
}

test('NUL in any field is a 400', async () => {
  const requests = fields.map(({ call, name }) => buildRequest(call, { [name]: 'a\0b' }));

  expect(await findFaults(requests, (status) => status === 400)).toEqual([]);
});

test('an unknown ID in a path is a 404', async () => {
  const requests = calls
    .filter(({ key }) => key.includes('{id}'))
    .map((call) => buildRequest(call, { id: UNKNOWN_ID }));

  expect(await findFaults(requests, (status) => status === 404)).toEqual([]);
});

test('an unknown fund is a 404 for staff too', async () => {
  const requests = calls
    .filter(({ audience }) => audience.staff === 'ok' && audience.otherMember === 'not_found')
    .map(({ key, buildRequest }) =>
      buildRequest('staff', { [key.includes('{id}') ? 'id' : 'fund_id']: UNKNOWN_ID }),
    );

  expect(await findFaults(requests, (status) => status === 404)).toEqual([]);
});

test.each([
  ['a malformed cursor', { cursor: 'not-a-cursor' }],
  ['a limit over 100', { limit: 101 }],
  ['a repeated query key', { limit: [1, 2] }],
])('%s is a 400 for every list', async (_description, overrides) => {
  const requests = fields
    .filter(({ name }) => name === 'cursor')
    .map(({ call }) => buildRequest(call, overrides));

  expect(await findFaults(requests, (status) => status === 400)).toEqual([]);
});

test.each(['', '{}', 'null', '[]', '{"a":'])('the body "%s" never causes a 500', async (body) => {
  const requests = calls
    .map((call) => buildRequest(call))
    .filter((request) => request.body !== undefined)
    .map((request) => ({ ...request, body }));

  expect(await findFaults(requests, (status) => status < 500)).toEqual([]);
});

test.each(Object.entries(OVERSIZED_JSON))(
  'a %s is refused before its items are validated',
  async (_name, json) => {
    const request = buildRawRequest('POST /nonprofits', {}, app.staff.token);

    const response = await app.server.inject({ ...request, body: `{"causes":${json}}` });

    expect(response.json()).toEqual({
      error: 'invalid_input',
      fields: { causes: 'This has too many items.' },
    });
  },
);

test('a cause whose label gives no usable slug is a 400', async () => {
  const requests = calls
    .filter(({ key }) => key === 'POST /causes')
    .flatMap((call) =>
      ['\u0301', '\ufdfa'.repeat(40)].map((label) => buildRequest(call, { label })),
    );

  expect(await findFaults(requests, (status) => status === 400)).toEqual([]);
});

// This one commits its writes, so it comes last.
test('markup stored in every text field breaks no later read or job', async () => {
  const reads = calls.filter(({ key }) => key.startsWith('GET'));
  for (const call of calls.filter((candidate) => !reads.includes(candidate))) {
    const texts = fields
      .filter(
        (field) => field.call === call && field.maxLength && !LOOKUP_FIELDS.includes(field.name),
      )
      .map(({ name }) => [name, MARKUP_TEXT]);
    if (texts.length > 0) await app.server.inject(buildRequest(call, Object.fromEntries(texts)));
  }
  await app.runJobs();

  const failedJobs = await sql`
    SELECT task_identifier FROM graphile_worker.jobs WHERE last_error IS NOT NULL`.execute(app.db);
  expect(failedJobs.rows).toEqual([]);
  const requests = reads.map((call) => buildRequest(call));
  expect(await findFaults(requests, (status) => status < 500)).toEqual([]);
});
