import { delegateEndpoints } from '@philanthropy/core/delegates/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { leavingEndpoints } from '@philanthropy/core/leaving/endpoints';
import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { scheduleEndpoints } from '@philanthropy/core/schedules/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import { createMember } from '../support/account-factories';
import { handOverFund } from '../support/delegate-steps';
import {
  buildGrantInput,
  createContribution,
  createDelegate,
  createFund,
  createNonprofit,
  readFund,
} from '../support/giving-factories';
import { readNotifications } from '../support/read-notifications';
import { createSchedule, runDueSchedules } from '../support/schedule-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp({ config: { timeZone: 'America/New_York' } });

// A schedule starts tomorrow by default, so its due day is the 15th.
beforeEach(() => app.clock.setTime('2031-01-14T17:00:00Z'));

async function runSchedulesOn(day) {
  app.clock.setTime(`${day}T17:00:00Z`);
  await runDueSchedules(app);
}

async function listGrants(fund) {
  return (await app.staff.call(grantEndpoints.listGrants, { fund_id: fund.id })).items;
}

async function setUpSchedule(options = {}) {
  const fund = await createFund(app, { balanceMinor: 5000_00 });
  return { fund, owner: fund.owner, ...(await createSchedule(app, fund, options)) };
}

async function setUpDelegateSchedule(options = {}) {
  const fund = await createFund(app, { balanceMinor: 5000_00 });
  const author = await createDelegate(app, fund, 'recommend');
  const { items } = await fund.owner.call(delegateEndpoints.listDelegates, { id: fund.id });
  const { id } = await createSchedule(app, fund, { ...options, author });
  return { id, fund, owner: fund.owner, author, accessId: items[0].id };
}

describe('creating', () => {
  test.each([
    ['a past day', { starts_on: '2031-01-13' }, 'invalid_input'],
    ['a single grant for today', { frequency: 'once', starts_on: '2031-01-14' }, 'invalid_input'],
    ['an amount below the minimum', { amount_minor: 99_99 }, 'below_minimum'],
    ['a start today without the money', { starts_on: '2031-01-14' }, 'insufficient_available'],
  ])('%s is refused', async (_description, input, error) => {
    const { owner } = await createFund(app);
    const terms = buildGrantInput(await createNonprofit(app));

    const { body } = await owner.request(scheduleEndpoints.createSchedule, {
      ...terms,
      frequency: 'monthly',
      starts_on: '2031-02-01',
      ...input,
    });

    expect(body).toMatchObject({ error });
  });

  test('a schedule holds no money', async () => {
    const { fund } = await setUpSchedule();

    expect((await readFund(fund)).available_minor).toBe(5000_00);
  });

  test('a schedule that starts today queues its first grant', async () => {
    const { fund } = await setUpSchedule({ starts_on: '2031-01-14' });

    await app.runJobs();

    expect(await listGrants(fund)).toHaveLength(1);
  });
});

describe('a due day', () => {
  test('makes an ordinary recommendation with the terms of the schedule', async () => {
    const terms = { cause: 'arts', recognition: 'fund', dedication: 'For Mum' };
    const { fund, owner } = await setUpSchedule(terms);

    await runSchedulesOn('2031-01-15');

    expect(await listGrants(fund)).toMatchObject([
      { ...terms, status: 'submitted', amount_minor: 500_00, recommended_by: owner.id },
    ]);
  });

  test('begins in the time zone of the organisation', async () => {
    const { fund } = await setUpSchedule();

    app.clock.setTime('2031-01-15T04:00:00Z');
    await runDueSchedules(app);

    expect(await listGrants(fund)).toEqual([]);
  });

  test('completes a single grant’s schedule', async () => {
    const { id, owner } = await setUpSchedule({ frequency: 'once' });

    await runSchedulesOn('2031-01-15');

    expect(await owner.call(scheduleEndpoints.getSchedule, { id })).toMatchObject({
      status: 'ended',
      end_reason: 'completed',
    });
  });

  test('still needs the owner’s sign-off', async () => {
    const { id, fund, owner } = await setUpDelegateSchedule();
    await owner.call(fundEndpoints.updateFund, { id: fund.id, sign_off_above_minor: 0 });

    await runSchedulesOn('2031-01-15');

    expect((await owner.call(scheduleEndpoints.listOccurrences, { id })).items).toMatchObject([
      { grant_status: 'awaiting_owner' },
    ]);
  });

  test('uses the first cause if the nonprofit has dropped the scheduled one', async () => {
    const { fund, nonprofit_id } = await setUpSchedule({ cause: 'arts' });
    await app.staff.call(nonprofitEndpoints.updateNonprofit, {
      id: nonprofit_id,
      causes: ['sport'],
    });

    await runSchedulesOn('2031-01-15');

    expect(await listGrants(fund)).toMatchObject([{ cause: 'sport' }]);
  });

  test('is skipped without the money, and the next one goes ahead', async () => {
    const { id, fund, owner } = await setUpSchedule({ amount_minor: 6000_00 });

    await runSchedulesOn('2031-01-15');
    await createContribution(app, fund, 20_000_00);
    await runSchedulesOn('2031-02-15');

    expect((await owner.call(scheduleEndpoints.listOccurrences, { id })).items).toMatchObject([
      { due_on: '2031-02-15', grant_status: 'submitted' },
      { due_on: '2031-01-15', skip_reason: 'insufficient_available' },
    ]);
  });

  test('is skipped without eligibility, and the member is told', async () => {
    const { owner, nonprofit_id } = await setUpSchedule();
    await app.staff.call(nonprofitEndpoints.updateNonprofit, { id: nonprofit_id, eligible: false });

    await runSchedulesOn('2031-01-15');

    expect((await readNotifications(app, owner))[0]).toMatchObject({
      title: 'A scheduled grant was skipped',
      body: expect.stringContaining('wasn’t eligible'),
    });
  });
});

describe('managing', () => {
  test('due days during a pause are dropped', async () => {
    const { id, owner } = await setUpSchedule();
    await owner.call(scheduleEndpoints.setScheduleStatus, { id, status: 'paused' });
    await runSchedulesOn('2031-02-20');

    await owner.call(scheduleEndpoints.setScheduleStatus, { id, status: 'active' });
    await runSchedulesOn('2031-03-15');

    expect((await owner.call(scheduleEndpoints.listOccurrences, { id })).items).toMatchObject([
      { due_on: '2031-03-15' },
    ]);
  });

  test('an ended schedule cannot be resumed', async () => {
    const { id, owner } = await setUpDelegateSchedule();
    await owner.call(scheduleEndpoints.setScheduleStatus, { id, status: 'ended' });

    const response = await owner.request(scheduleEndpoints.setScheduleStatus, {
      id,
      status: 'active',
    });

    expect(response.status).toBe(409);
  });

  test('a delegate cannot end another person’s schedule', async () => {
    const { id, fund } = await setUpSchedule();
    const delegate = await createDelegate(app, fund, 'recommend');

    const response = await delegate.request(scheduleEndpoints.setScheduleStatus, {
      id,
      status: 'ended',
    });

    expect(response.status).toBe(403);
  });

  test('the schedule of another fund is a 404', async () => {
    const { id } = await setUpSchedule();
    const member = await createMember(app);

    expect((await member.request(scheduleEndpoints.getSchedule, { id })).status).toBe(404);
  });
});

describe.each([
  [
    'is removed',
    ({ owner, accessId }) => owner.call(delegateEndpoints.removeDelegate, { id: accessId }),
  ],
  [
    'becomes a viewer',
    ({ owner, accessId }) =>
      owner.call(delegateEndpoints.changeDelegateRole, { id: accessId, role: 'view' }),
  ],
  [
    'is suspended',
    ({ author }) =>
      app.staff.call(memberEndpoints.setUserStatus, {
        id: author.id,
        status: 'suspended',
        reason: 'Under review',
      }),
  ],
  [
    'deletes their account',
    ({ author }) => author.call(leavingEndpoints.deleteAccount, { email: author.email }),
  ],
  [
    'is removed and invited again',
    async ({ fund, author, accessId }) => {
      await fund.owner.call(delegateEndpoints.removeDelegate, { id: accessId });
      await createDelegate(app, fund, 'recommend', author);
    },
  ],
])('when the author %s', (_description, revokeAccess) => {
  test('no grant is made on the due day', async () => {
    const setup = await setUpDelegateSchedule();

    await revokeAccess(setup);
    await runSchedulesOn('2031-01-15');

    expect(await listGrants(setup.fund)).toEqual([]);
  });

  test('the list shows the schedule as ended', async () => {
    const setup = await setUpDelegateSchedule();

    await revokeAccess(setup);

    expect((await setup.owner.call(scheduleEndpoints.listSchedules)).items).toMatchObject([
      { status: 'ended', end_reason: 'access_lost' },
    ]);
  });
});

test('a handover stops the schedule of the previous owner', async () => {
  const { fund } = await setUpSchedule();

  await handOverFund(app, fund);
  await runSchedulesOn('2031-01-15');

  expect(await listGrants(fund)).toEqual([]);
});

test('after a handover, a delegate’s schedule does not name the new owner', async () => {
  const { fund } = await setUpDelegateSchedule({ recognition: 'named' });

  await handOverFund(app, fund);
  await runSchedulesOn('2031-01-15');

  expect(await listGrants(fund)).toMatchObject([{ credited_as: null }]);
});

test('closing the fund ends its schedule', async () => {
  const fund = await createFund(app);
  const { id } = await createSchedule(app, fund);

  await app.staff.call(fundEndpoints.setFundStatus, { id: fund.id, status: 'closed' });

  expect((await fund.owner.call(scheduleEndpoints.getSchedule, { id })).end_reason).toBe(
    'fund_closed',
  );
});
