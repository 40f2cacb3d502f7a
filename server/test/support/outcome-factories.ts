import { randomUUID } from 'node:crypto';
import type { Grant } from '@philanthropy/core/grants/schemas';
import type { Mail } from '../../src/adapters/mailer';
import { createFund, createGrant, createNonprofit, type OwnedFund } from './giving-factories';
import type { TestApp } from './start-test-app';

export interface GrantWithContact {
  fund: OwnedFund;
  grant: Grant;
  contactEmail: string;
}

type GrantOptions = NonNullable<Parameters<typeof createGrant>[2]> & { fund?: OwnedFund };

/** A grant, paid unless `status` says otherwise, to a new nonprofit that has a contact address. */
export async function createGrantWithContact(
  app: TestApp,
  options: GrantOptions = {},
): Promise<GrantWithContact> {
  const { fund = await createFund(app, { balanceMinor: 1000_00 }), ...input } = options;
  const contactEmail = `office-${randomUUID()}@example.test`;
  const nonprofit = await createNonprofit(app, { contact_email: contactEmail });
  const grant = await createGrant(app, fund, {
    nonprofit_id: nonprofit.id,
    status: 'paid',
    ...input,
  });
  return { fund, grant, contactEmail };
}

export function extractReportingLink(mail: Mail | undefined): URL {
  const link = mail?.text.match(/^http\S+\/report-outcome\S+$/m)?.[0];
  if (!link) throw new Error('The mail has no reporting link');
  return new URL(link);
}

/** Runs the queued jobs, and returns the token in the latest mail to `contactEmail`. */
export async function readReportingToken(app: TestApp, contactEmail: string): Promise<string> {
  await app.runJobs();
  return extractReportingLink(app.mailer.listMail(contactEmail).at(-1)).hash.slice(1);
}
