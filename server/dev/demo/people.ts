import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { staffAccountEndpoints } from '@philanthropy/core/staff-accounts/endpoints';
import {
  createApplicant,
  createMember,
  createStaff,
  type AccountOptions,
  type RunningServer,
} from '../../test/support/account-factories';
import type { Demo } from './demo';

const PROFILES = {
  owner: {
    email: 'owner@example.com',
    display_name: 'Amara Okonjo-Reyes',
    sector: 'Sport',
    region: 'North America',
  },
  recommendDelegate: {
    email: 'delegate@example.com',
    display_name: 'Daniel Whitlock',
    member_type: 'advisor',
    sector: 'Talent management',
    region: 'Northern Europe',
  },
  viewDelegate: {
    email: 'viewer@example.com',
    display_name: 'Nkechi Okonjo',
    member_type: 'family',
    sector: 'Family office',
  },
  newMember: {
    email: 'new@example.com',
    display_name: 'Ilse Marchetti',
    sector: 'Fashion',
    region: 'Southern Europe',
  },
  applicant: {
    email: 'applicant@example.com',
    display_name: 'Tavita Leiataua',
    sector: 'Sport',
    region: 'Pacific Islands',
  },
  staff: { email: 'staff@example.com', display_name: 'Helen Ashworth', region: 'Northern Europe' },
  secondStaff: { email: 'staff2@example.com', display_name: 'Kwabena Ofori' },
  auditor: {
    email: 'auditor@example.com',
    display_name: 'Marit Solheim',
    member_type: 'advisor',
    sector: 'Audit',
    region: 'Northern Europe',
  },
  musician: {
    email: 'musician@example.com',
    display_name: 'Rafael Duarte Lins',
    sector: 'Music',
    region: 'South America',
  },
  brand: {
    email: 'brand@example.com',
    display_name: 'Halden & Thorne',
    member_type: 'brand',
    sector: 'Fashion',
    region: 'Northern Europe',
  },
  director: {
    email: 'director@example.com',
    display_name: 'Mei-Lin Castellane',
    sector: 'Film',
    region: 'East Asia',
  },
  smallFundOwner: {
    email: 'small-fund@example.com',
    display_name: 'Jonas Eriksholm',
    sector: 'Visual art',
    region: 'Northern Europe',
  },
  emptyFundOwner: {
    email: 'empty-fund@example.com',
    display_name: 'Priya Raghunath',
    sector: 'Theatre',
    region: 'South Asia',
  },
} satisfies Record<string, AccountOptions>;

export function describeDemoAccounts(): string {
  const descriptions: [keyof typeof PROFILES, string][] = [
    ['owner', 'owns a fund with three years of history'],
    ['recommendDelegate', 'delegate who can recommend'],
    ['viewDelegate', 'delegate who can only view'],
    ['newMember', 'new member with no fund'],
    ['emptyFundOwner', 'active fund with no money yet'],
    ['smallFundOwner', 'fund with 1,000.00 available'],
    ['applicant', 'applicant who waits for approval'],
    ['staff', 'staff'],
    ['secondStaff', 'staff'],
    ['auditor', 'auditor, who can only read'],
  ];
  return [
    'Demo accounts. All people, funds and nonprofits are invented. Sign-in codes appear below.',
    ...descriptions.map(
      ([key, description]) => `  ${PROFILES[key].email.padEnd(24)}${description}`,
    ),
  ].join('\n');
}

export async function createDemoPeople(
  server: RunningServer,
): Promise<Pick<Demo, 'staff' | 'people'>> {
  const staff = await createStaff(server, PROFILES.staff);
  const app = { ...server, staff };
  return {
    staff,
    people: {
      secondStaff: await createStaff(app, PROFILES.secondStaff),
      owner: await createMember(app, PROFILES.owner),
      recommendDelegate: await createMember(app, PROFILES.recommendDelegate),
      viewDelegate: await createMember(app, PROFILES.viewDelegate),
      newMember: await createMember(app, PROFILES.newMember),
      musician: await createMember(app, PROFILES.musician),
      brand: await createMember(app, PROFILES.brand),
      director: await createMember(app, PROFILES.director),
      smallFundOwner: await createMember(app, PROFILES.smallFundOwner),
      emptyFundOwner: await createMember(app, PROFILES.emptyFundOwner),
    },
  };
}

export function seedApplications(demo: Demo): void {
  demo.scheduleStep(5, async () => {
    const member = await createMember(demo, {
      email: 'pending-fund@example.com',
      display_name: 'Oona Vesterinen',
      sector: 'Dance',
      region: 'Northern Europe',
    });
    await member.call(fundEndpoints.createFund, {
      name: 'First Position Fund',
      mission: 'Dance training for children whose families could never pay for it.',
      focus_causes: ['arts', 'children'],
      currency: 'EUR',
    });
  });
  demo.scheduleStep(3, () => createApplicant(demo, PROFILES.applicant));
  demo.scheduleStep(1, () =>
    createApplicant(demo, {
      email: 'agency@example.com',
      display_name: 'Northlight Talent',
      member_type: 'agency',
      sector: 'Talent management',
      region: 'North America',
    }),
  );
}

export function seedAuditor(demo: Demo): void {
  demo.scheduleStep(90, async () => {
    const { email } = await createApplicant(demo, PROFILES.auditor);
    await demo.staff.call(staffAccountEndpoints.addStaff, { email, role: 'auditor' });
  });
}
