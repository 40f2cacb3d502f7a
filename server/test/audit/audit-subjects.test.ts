import { auditEndpoints } from '@philanthropy/core/audit/endpoints';
import { expect, test } from 'vitest';
import { createMember } from '../support/account-factories';
import { createIntroduction } from '../support/community-factories';
import { createEvent } from '../support/programme-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

test('an entry about an event names the event', async () => {
  const { title } = await createEvent(app);
  const { items } = await app.staff.call(auditEndpoints.listAuditEntries, {
    kind: 'event.created',
  });
  expect(items).toMatchObject([{ subject_name: title }]);
});

test('an entry about an introduction names both members', async () => {
  const ada = await createMember(app, { display_name: 'Ada' });
  await createIntroduction(app, ada, await createMember(app, { display_name: 'Ben' }));
  const { items } = await app.staff.call(auditEndpoints.listAuditEntries, {
    kind: 'introduction.proposed',
  });
  expect(items).toMatchObject([{ subject_name: 'Ada and Ben' }]);
});
