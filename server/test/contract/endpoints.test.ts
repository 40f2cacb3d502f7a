/** Outside clients depend on these paths, statuses and field names. Add to them, but change none. */
import { describe, expect, test } from 'vitest';
import { readPdf } from '../support/read-pdf';
import { APPLICATION, FUND, NONPROFIT, setUpOutsideClient } from './outside-client';

const { anonymous, staff, nonprofit, signIn, createMember, createOwner, buildGrant, payGrant } =
  await setUpOutsideClient();

const reason = 'As agreed';
const starts_at = '2099-05-01T19:00:00Z';

describe('accounts and settings', () => {
  test.each(['GET /health', 'GET /openapi.json', 'GET /flags'])(
    '%s needs no token',
    async (key) => {
      await anonymous.expectStatus(200, key);
    },
  );

  test.each([
    ['PATCH /flags', { community: true, pools: true, video: false }],
    [
      'PATCH /organisation',
      {
        legal_name: 'Larkspur',
        country: 'GB',
        registration_id: '1164883',
        address: '1 High St',
        giving_prefix: '360G-lark',
      },
    ],
  ])('%s answers with its fields', async (key, input) => {
    expect(await staff.call(key, input)).toMatchObject(input);
  });

  test('a user is new, then pending, and can be declined', async () => {
    const user = await signIn();
    const decision = { id: user.id, status: 'declined' };

    expect(await user.call('GET /me')).toMatchObject({
      status: 'new',
      role: 'member',
      email: user.email,
    });
    expect(await user.create('POST /applications', APPLICATION)).toMatchObject({
      ...APPLICATION,
      status: 'pending',
    });
    expect(await staff.call('PUT /users/{id}/status', { ...decision, reason })).toMatchObject(
      decision,
    );
  });

  test('sign-out ends the token', async () => {
    const user = await signIn();
    await user.call('POST /auth/sign-out');

    await user.expectStatus(401, 'GET /me');
  });
});

describe('funds', () => {
  test('a fund is pending, and can be edited and declined', async () => {
    const owner = await createMember();
    const { id, ...fund } = await owner.create('POST /funds', FUND);
    const changes = {
      id,
      name: 'Encore',
      mission: 'Music',
      focus_causes: ['sport', 'health', 'environment', 'other'],
    };

    expect(fund).toMatchObject({ ...FUND, owner_id: owner.id, status: 'pending' });
    expect(await owner.call('PATCH /funds/{id}', changes)).toMatchObject(changes);
    expect(
      (await staff.call('PUT /funds/{id}/status', { id, status: 'declined', reason })).status,
    ).toBe('declined');
  });

  test('both reads of a fund give its figures and the caller’s role', async () => {
    const owner = await createOwner();
    const expected = { balance_minor: 1000_00, available_minor: 1000_00, my_role: 'owner' };

    expect(await owner.call('GET /fund')).toMatchObject(expected);
    expect((await owner.call('GET /funds', { fund_id: owner.fundId })).items).toMatchObject([
      expected,
    ]);
  });

  test('a contribution’s donor and amount reach its receipt', async () => {
    const owner = await createOwner();
    const gift = {
      amount_minor: 1234_56,
      received_on: '2024-03-01',
      note: 'Cheque',
      donor_name: 'Aunt Bea',
    };
    const { id, ...contribution } = await staff.create('POST /funds/{id}/contributions', {
      id: owner.fundId,
      ...gift,
    });
    const { text } = await readPdf(
      await owner.download('GET /contributions/{id}/receipt.pdf', { id }),
    );

    expect(contribution).toMatchObject(gift);
    expect(text).toContain('Aunt Bea');
    expect(text).toContain('1,234.56');
  });

  test('a delegate has the fund by default, from accepting until removal', async () => {
    const [owner, advisor] = [await createOwner(), await createMember()];
    const { id } = await owner.create('POST /funds/{id}/delegates', {
      id: owner.fundId,
      email: advisor.email,
      role: 'view',
    });
    const { items } = await advisor.call('GET /invitations');
    await advisor.call('POST /invitations/{id}/accept', { id: items[0]?.id });

    expect(await advisor.call('GET /fund')).toMatchObject({ id: owner.fundId, my_role: 'view' });
    await owner.call('DELETE /delegates/{id}', { id });
    await advisor.expectStatus(404, 'GET /fund');
  });
});

describe('nonprofits', () => {
  test('a nonprofit keeps its optional fields, and every filter finds it', async () => {
    const input = {
      ...NONPROFIT,
      registration_id: '007',
      region: 'Volta',
      themes: ['youth'],
      description: 'Art',
    };
    const { id } = await staff.create('POST /nonprofits', input);
    const filters = { q: 'ecole', cause: 'arts', country: 'GH', region: 'Volta', theme: 'youth' };
    const name = 'ÉCOLE VERTE';

    expect(await staff.call('PATCH /nonprofits/{id}', { id, name })).toMatchObject({
      ...input,
      name,
    });
    expect((await staff.call('GET /nonprofits', filters)).items).toMatchObject([
      { name, registration_id: '007', eligible: true },
    ]);
  });

  test('favorites are listed as nonprofits until they are removed', async () => {
    const member = await createMember();
    const input = { nonprofit_id: nonprofit.id };

    expect((await member.call('PUT /favorites/{nonprofit_id}', input)).id).toBe(nonprofit.id);
    expect((await member.call('GET /favorites')).items).toMatchObject([
      { ...NONPROFIT, region: 'West Africa' },
    ]);
    await member.call('DELETE /favorites/{nonprofit_id}', input);
    expect(await member.call('GET /favorites')).toEqual({ items: [], next_cursor: null });
  });
});

describe('grants and reports', async () => {
  const owner = await createOwner(5000_00);
  const options = { fund_id: owner.fundId, cause: 'arts', recognition: 'fund' };
  const { id } = await payGrant(await owner.create('POST /grants', buildGrant(1234_56, options)));
  const period = { year: 2024, quarter: 1, fund_id: owner.fundId };

  test('both reads of a grant take the fund, and give the grant’s fields', async () => {
    const expected = {
      ...buildGrant(1234_56, options),
      recommended_by: owner.id,
      paid_on: '2024-02-15',
    };
    const filters = { fund_id: owner.fundId, year: 2024, status: 'paid', cause: 'arts' };

    expect((await owner.call('GET /grants', filters)).items).toMatchObject([expected]);
    expect(await owner.call('GET /grants/{id}', { id, fund_id: owner.fundId })).toMatchObject(
      expected,
    );
  });

  test('a grant is cancelled', async () => {
    const grant = await owner.create('POST /grants', buildGrant(100_00));

    expect((await owner.call('POST /grants/{id}/cancel', { id: grant.id })).status).toBe(
      'cancelled',
    );
  });

  test('a grant whose approval is withdrawn can be declined', async () => {
    const grant = await owner.create('POST /grants', buildGrant(100_00));
    const decision = { id: grant.id, status: 'declined', decline_reason: reason };
    await staff.call('PATCH /grants/{id}', { id: grant.id, status: 'approved' });
    await staff.call('POST /grants/{id}/withdraw-approval', { id: grant.id, reason });

    expect(await staff.call('PATCH /grants/{id}', decision)).toMatchObject(decision);
  });

  test('a report has totals, causes and outcomes', async () => {
    const plain = { summary: 'A good term', reported_on: '2024-03-01' };
    const measured = { ...plain, metric_label: 'Pupils', metric_value: 40.5 };
    for (const outcome of [plain, measured])
      await staff.create('POST /grants/{id}/outcomes', { id, ...outcome });

    expect(await owner.call('GET /reports', period)).toMatchObject({
      total_minor: 1234_56,
      grant_count: 1,
      returned_minor: 0,
      by_cause: [{ cause: 'arts', total_minor: 1234_56 }],
      outcomes: [measured, plain],
    });
  });

  test('a report’s CSV has a BOM, a header and a row for each grant', async () => {
    const csv = (await owner.download('GET /reports.csv', { year: 2024 })).toString();

    expect(csv).toMatch(/^\ufeff.+\r?\n.*,Riverbend,.*\b1234\.56,.*\r?\n$/);
  });

  test.each([
    ['GET /reports.pdf', period],
    ['GET /grants/{id}/letter.pdf', { id }],
  ])('%s writes 1,234.56', async (key, input) => {
    expect((await readPdf(await owner.download(key, input))).text).toContain('1,234.56');
  });

  test('the 360Giving export lists the year’s grants', async () => {
    const { grants } = await staff.call('GET /exports/360giving.json', { year: 2024 });

    expect(grants).toMatchObject([{ amountAwarded: 1234.56 }]);
  });
});

describe('the network', async () => {
  const member = await createMember();

  test('an invited member gives and deletes an answer', async () => {
    const input = {
      title: 'Dinner',
      kind: 'dinner',
      city: 'Accra',
      starts_at,
      invite_only: true,
      capacity: 2,
    };
    const { id } = await staff.create('POST /events', input);
    await staff.create('POST /events/{id}/invitations', { id, user_ids: [member.id] });

    expect((await member.call('PUT /events/{id}/rsvp', { id, answer: 'yes' })).answer).toBe('yes');
    expect((await member.call('GET /events')).items).toMatchObject([{ id, my_answer: 'yes' }]);
    expect((await member.call('DELETE /events/{id}/rsvp', { id })).answer).toBeNull();
    expect((await member.call('GET /events/{id}', { id })).my_answer).toBeNull();
  });

  test('a workshop shows its link only during a registration', async () => {
    const join_url = 'https://meet.example.test/1';
    const { id } = await staff.create('POST /workshops', {
      title: 'Basics',
      series: 'One',
      starts_at,
      join_url,
      capacity: 2,
    });

    await member.call('PUT /workshops/{id}/registration', { id });
    expect((await member.call('GET /workshops')).items).toMatchObject([{ id, join_url }]);
    await member.call('DELETE /workshops/{id}/registration', { id });
    expect((await member.call('GET /workshops')).items).toMatchObject([{ id, join_url: null }]);
  });

  test('a hidden post and a deleted reply are listed without their text', async () => {
    const { id } = await staff.create('POST /groups', {
      name: 'Film',
      topic: 'Access',
      member_ids: [member.id],
    });
    const post = await member.create('POST /groups/{id}/posts', { id, body: 'Hello' });
    const reply = await member.create('POST /groups/{id}/posts', {
      id,
      body: 'Again',
      parent_id: post.id,
    });
    await staff.call('PATCH /posts/{id}', { id: post.id, hidden: true });
    await member.call('DELETE /posts/{id}', { id: reply.id });

    expect((await member.call('GET /groups/{id}/posts', { id })).items).toMatchObject([
      { parent_id: post.id, body: null },
      { id: post.id, body: null, author_id: null, hidden: true },
    ]);
  });
});
