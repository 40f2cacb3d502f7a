import type { InputOf } from '@philanthropy/core/api/endpoint';
import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import type { FastifyInstance } from 'fastify';
import { addStaff } from '../../src/features/staff-accounts/add-staff';
import type { StandInServices } from '../stand-ins/stand-in-services';
import { issueToken } from '../stand-ins/token-issuer';
import { createApiClient, type ApiClient } from './api-client';

/** A signed-in user. */
export interface Account extends ApiClient {
  id: string;
  email: string;
  token: string;
}

export interface RunningServer extends StandInServices {
  server: FastifyInstance;
}

/** A running server with one staff account, which the factories use for the staff steps. */
export interface StaffedServer extends RunningServer {
  staff: Account;
}

export type AccountOptions = Partial<InputOf<typeof memberEndpoints.submitApplication>> & {
  email?: string;
};

let accountCount = 0;

/** A user with the status `new`, or another session of an existing user. */
export async function signIn(
  app: RunningServer,
  email = `user${++accountCount}@example.test`,
): Promise<Account> {
  const { id, token } = await issueToken(app, email);
  return { id, email, token, ...createApiClient(app.server, token) };
}

export async function createApplicant(
  app: RunningServer,
  { email, ...profile }: AccountOptions = {},
): Promise<Account> {
  const account = await signIn(app, email);
  await account.call(memberEndpoints.submitApplication, {
    display_name: `Member ${accountCount}`,
    member_type: 'individual',
    sector: 'Sport',
    region: 'West Africa',
    ...profile,
  });
  return account;
}

export async function createMember(app: StaffedServer, options?: AccountOptions): Promise<Account> {
  const account = await createApplicant(app, options);
  await app.staff.call(memberEndpoints.setUserStatus, { id: account.id, status: 'approved' });
  return account;
}

export async function createStaff(
  app: RunningServer,
  { role = 'staff', ...options }: AccountOptions & { role?: 'staff' | 'auditor' } = {},
): Promise<Account> {
  const account = await createApplicant(app, {
    display_name: 'Sam Staff',
    member_type: 'advisor',
    sector: 'Philanthropy',
    ...options,
  });
  await addStaff(app, { email: account.email, role });
  return account;
}
