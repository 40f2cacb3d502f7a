import { leavingEndpoints } from '@philanthropy/core/leaving/endpoints';
import { expect, test } from 'vitest';
import { features } from '../../src/features/features';
import { createApplicant } from '../support/account-factories';
import { setUpTestApp } from '../support/set-up-test-app';
import { createMemberWithHistory } from './member-with-history';

const app = await setUpTestApp();
const { member } = await createMemberWithHistory(app, 'Quillfeather');
const response = await member.request(leavingEndpoints.downloadMyData);
const text = response.body.toString();

test.each([
  'sector',
  'mission',
  'wishes',
  'shortlist note',
  'suggestion',
  'post',
  'report',
  'introduction',
])('the download holds the %s of the member', (detail) => {
  expect(text).toContain(`Quillfeather ${detail}`);
});

test('the download holds the records of their own fund', () => {
  expect(JSON.parse(text).funds).toMatchObject([
    {
      name: 'Quillfeather Fund',
      currency: 'USD',
      balance_minor: 0,
      contributions: [{ amount_minor: 1000_00 }],
      grants: [{ amount_minor: 1000_00, status: 'paid' }],
    },
  ]);
});

test.each(['Reply by a peer', 'Report about', 'secret', '_hash'])(
  'the download does not hold "%s"',
  (withheldText) => {
    expect(text).not.toContain(withheldText);
  },
);

test('the file name holds no personal detail', () => {
  expect(response.headers['content-disposition']).toMatch(
    /filename="my-data-\d{4}-\d\d-\d\d\.json"/,
  );
});

test('no two features use the same section name', async () => {
  const sectionNames = [];
  for (const { personalData } of features) {
    if (personalData)
      sectionNames.push(...Object.keys(await personalData.exportData(app.db, member.id)));
  }

  expect(sectionNames).toEqual([...new Set(sectionNames)]);
});

test('an applicant downloads their profile', async () => {
  const applicant = await createApplicant(app);

  expect(JSON.parse(await applicant.call(leavingEndpoints.downloadMyData)).profile).toMatchObject({
    email: applicant.email,
    status: 'pending',
  });
});
