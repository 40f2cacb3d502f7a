import { addStaff } from '../../src/features/staff-accounts/add-staff';
import { extractCode } from '../stand-ins/mailbox';
import { buildRawRequest, fetchRawRequest, type RawInput } from '../support/raw-request';
import { setUpTestApp } from '../support/set-up-test-app';

export interface Body {
  id: string;
  items: Body[];
  [fieldName: string]: unknown;
}

export const APPLICATION = {
  display_name: 'Noor',
  member_type: 'individual',
  sector: 'Sport',
  region: 'Europe',
};
export const FUND = {
  name: 'Open Field',
  mission: 'Books',
  focus_causes: ['arts'],
  currency: 'USD',
};
export const NONPROFIT = {
  name: 'Riverbend',
  country: 'GH',
  causes: ['education', 'arts'],
  eligible: true,
};

function createClient(origin: string, token?: string) {
  function sendRequest(key: string, input?: RawInput, headers = {}): Promise<Response> {
    const request = buildRawRequest(key, input, token);
    return fetchRawRequest(origin, { ...request, headers: { ...request.headers, ...headers } });
  }

  async function expectStatus(
    status: number,
    key: string,
    input?: RawInput,
    headers = {},
  ): Promise<Body> {
    const response = await sendRequest(key, input, headers);
    const text = await response.text();
    if (response.status !== status) {
      throw new Error(`${key} returned ${response.status} ${text}, expected ${status}`);
    }
    return JSON.parse(text) as Body;
  }

  return {
    expectStatus,
    call: (key: string, input?: RawInput) => expectStatus(200, key, input),
    create: (key: string, input?: RawInput) => expectStatus(201, key, input),
    download: async (key: string, input?: RawInput) =>
      Buffer.from(await (await sendRequest(key, input)).arrayBuffer()),
  };
}

/** A client that knows only paths and field names, and speaks HTTP over a socket. */
export async function setUpOutsideClient() {
  const app = await setUpTestApp();
  const origin = await app.server.listen({ host: '127.0.0.1', port: 0 });
  const anonymous = createClient(origin);
  let userCount = 0;

  async function signIn(email = `outsider${++userCount}@example.test`) {
    await anonymous.call('POST /auth/code', { email });
    await app.runJobs();
    const code = extractCode(app.mailer.listMail(email).at(-1));
    const { token, user } = await anonymous.call('POST /auth/verify', { email, code });
    return { id: (user as Body).id, email, ...createClient(origin, String(token)) };
  }

  const { email } = await addStaff(app, { email: 'operator@example.test', role: 'staff' });
  const staff = await signIn(email);
  const nonprofit = await staff.create('POST /nonprofits', NONPROFIT);

  async function createMember() {
    const member = await signIn();
    await member.create('POST /applications', APPLICATION);
    await staff.call('PUT /users/{id}/status', { id: member.id, status: 'approved' });
    return member;
  }

  /** The owner of an active fund that has received `amount_minor`. */
  async function createOwner(amount_minor = 1000_00) {
    const owner = await createMember();
    const { id } = await owner.create('POST /funds', FUND);
    await staff.call('PUT /funds/{id}/status', { id, status: 'active' });
    const gift = await staff.create('POST /funds/{id}/contributions', {
      id,
      amount_minor,
      received_on: '2024-01-02',
    });
    return { ...owner, fundId: id, contributionId: gift.id };
  }

  function buildGrant(amount_minor: number, fields: RawInput = {}): RawInput {
    return {
      nonprofit_id: nonprofit.id,
      amount_minor,
      purpose: 'Classes',
      restriction: 'general',
      ...fields,
    };
  }

  async function payGrant({ id }: Body, paid_on = '2024-02-15'): Promise<Body> {
    await staff.call('PATCH /grants/{id}', { id, status: 'approved' });
    return staff.call('PATCH /grants/{id}', { id, status: 'paid', paid_on });
  }

  return { anonymous, staff, nonprofit, signIn, createMember, createOwner, buildGrant, payGrant };
}
