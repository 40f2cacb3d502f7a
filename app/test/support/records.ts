export const USER = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'member@example.test',
  display_name: 'Ada Member',
  role: 'member',
  status: 'approved',
  second_factor: 'off',
  time_zone: 'UTC',
};

export const FUND = {
  id: '00000000-0000-4000-8000-000000000002',
  owner_id: USER.id,
  owner_name: USER.display_name,
  name: 'Open Field Fund',
  status: 'active',
  status_reason: null,
  currency: 'USD',
  my_role: 'owner',
  default_recognition: 'anonymous',
  sign_off_above_minor: null,
  created_at: '2020-01-01T00:00:00.000Z',
  balance_minor: 1000_00,
  available_minor: 1000_00,
  pledged_minor: 0,
  reserved_minor: 0,
  approved_minor: 0,
  paid_minor: 0,
};

export const NONPROFIT = {
  id: '00000000-0000-4000-8000-000000000003',
  name: 'Riverbend Youth Arts',
  causes: ['education'],
  eligible: true,
};
