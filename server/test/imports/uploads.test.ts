import { HOUR_MS } from '@philanthropy/core/calendar/day';
import { importEndpoints } from '@philanthropy/core/imports/endpoints';
import { IMPORT_KINDS } from '@philanthropy/core/imports/fields';
import { expect, test } from 'vitest';
import { expireUploadsJob } from '../../src/features/imports/expire-uploads-job';
import { createMember, createStaff } from '../support/account-factories';
import { createFund, createGrant, readFund } from '../support/giving-factories';
import { buildWorkbook, uploadFile } from '../support/import-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const NONPROFITS = ['Name,Country', 'Alder Trust,GB'];
const OVERSIZED_UPLOAD = { kind: 'nonprofits', file: Buffer.alloc(50 * 1024 * 1024 + 1) };

async function commitUpload({ id, revision }: { id: string; revision: number }) {
  await app.staff.call(importEndpoints.commitImport, { id, revision });
  await app.runJobs();
  return app.staff.call(importEndpoints.getImport, { id });
}

function listChunks(importId: string) {
  return app.db.selectFrom('import_chunks').selectAll().where('import_id', '=', importId).execute();
}

function expireUploadsAfter(hourCount: number) {
  return expireUploadsJob.run(
    { ...app, clock: { now: () => new Date(Date.now() + hourCount * HOUR_MS) } },
    {},
  );
}

test('a workbook is checked and then imported', async () => {
  const upload = await uploadFile(
    app,
    'nonprofits',
    buildWorkbook({
      List: [
        ['Name', 'Country'],
        ['Birch Trust', 'Wales'],
      ],
    }),
  );
  expect(upload).toMatchObject({
    status: 'checked',
    report: { created: 1, layout: { sheet: 'List' } },
  });
  expect(await commitUpload(upload)).toMatchObject({ status: 'imported', report: { created: 1 } });
});

test('a file of several stored chunks is read whole', async () => {
  const rows = Array.from({ length: 1200 }, (_, index) => `Trust é${index},GB,${'x'.repeat(1000)}`);
  const upload = await uploadFile(app, 'nonprofits', ['Name,Country,Padding', ...rows]);
  expect(upload.report).toMatchObject({ problems: [], created: 1200 });
});

test('nothing of the file is kept after its import', async () => {
  const imported = await commitUpload(await uploadFile(app, 'nonprofits', NONPROFITS));
  expect(await listChunks(imported.id)).toEqual([]);
  expect(JSON.stringify(imported)).not.toContain('Alder');
});

test('discarding an upload deletes its file', async () => {
  const { id } = await uploadFile(app, 'nonprofits', NONPROFITS);
  await app.staff.call(importEndpoints.discardImport, { id });
  expect(await listChunks(id)).toEqual([]);
});

test('an upload that nobody imports is deleted after a day', async () => {
  const { id } = await uploadFile(app, 'nonprofits', NONPROFITS);
  await expireUploadsAfter(25);
  expect((await app.staff.request(importEndpoints.getImport, { id })).status).toBe(404);
});

test('a commit whose server stopped is marked as failed, and does not run later', async () => {
  const { id, revision } = await uploadFile(app, 'nonprofits', NONPROFITS);
  await app.staff.call(importEndpoints.commitImport, { id, revision });
  await expireUploadsAfter(1);
  await app.runJobs();
  expect(await app.staff.call(importEndpoints.getImport, { id })).toMatchObject({
    status: 'failed',
  });
});

test('an upload with a problem cannot be committed', async () => {
  const { id, revision } = await uploadFile(app, 'nonprofits', [
    'Name,Country',
    'Alder\0 Trust of Somewhere,Atlantis',
  ]);
  expect((await app.staff.request(importEndpoints.commitImport, { id, revision })).status).toBe(
    409,
  );
});

test('a dry run that a colleague has changed since cannot be committed', async () => {
  const { id, revision } = await uploadFile(app, 'nonprofits', NONPROFITS);
  await app.staff.call(importEndpoints.setImportOptions, {
    id,
    mappings: [{ field: 'eligible', value: 'true' }],
  });
  await app.runJobs();
  expect((await app.staff.request(importEndpoints.commitImport, { id, revision })).status).toBe(
    409,
  );
});

test('a commit checks the balance again', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const upload = await uploadFile(app, 'grants', [
    'fund_id,paid_on,amount_minor,nonprofit_name,country',
    `${fund.id},2020-05-01,60000,Alder Trust,GB`,
  ]);
  await createGrant(app, fund);

  expect(await commitUpload(upload)).toMatchObject({
    status: 'checked',
    report: { problem_count: 1 },
  });
  expect(await readFund(fund)).toMatchObject({ available_minor: 500_00 });
});

test('an upload of more than 50 MB is refused', async () => {
  expect((await app.staff.request(importEndpoints.uploadImport, OVERSIZED_UPLOAD)).status).toBe(
    413,
  );
});

test('access is checked before the size of the body', async () => {
  const callers = [
    app.anonymous,
    await createMember(app),
    await createStaff(app, { role: 'auditor' }),
  ];
  const responses = await Promise.all(
    callers.map((caller) => caller.request(importEndpoints.uploadImport, OVERSIZED_UPLOAD)),
  );
  expect(responses.map((response) => response.status)).toEqual([401, 403, 403]);
});

test('the query cannot stand in for the body', async () => {
  const response = await app.server.inject({
    method: 'POST',
    url: '/api/imports?kind=funds&file=text',
    headers: { authorization: `Bearer ${app.staff.token}` },
  });
  expect(response.statusCode).toBe(400);
});

test.each(IMPORT_KINDS)('every column of the %s template matches a field', async (kind) => {
  const template = await app.staff.call(importEndpoints.getImportTemplate, { kind });
  const { columns, sources } = (await uploadFile(app, kind, template)).report.layout;
  expect(sources.map((source) => source.column_index)).toEqual(columns.map((_, index) => index));
});
