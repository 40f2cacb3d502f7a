import type { Organisation } from '@philanthropy/core/organisation/endpoints';
import type { Announcer } from '../../activity/announcer';
import { listStaffIds } from '../staff-accounts/queries';

/** The settings with which one person could divert money, or pay a large grant alone. */
const SENSITIVE_SETTING_NAMES = {
  pay_in_instructions: 'pay-in instructions',
  two_person_threshold_major: 'two-person threshold',
} satisfies Partial<Record<keyof Organisation, string>>;

export const announceSettingChange: Announcer = async ({ db }, { actor_id, details }) => {
  const colleagueIds = (await listStaffIds(db)).filter((id) => id !== actor_id);
  return Object.entries(SENSITIVE_SETTING_NAMES)
    .filter(([field]) => details.fields?.includes(field))
    .map(([, settingName]) => ({
      recipientIds: colleagueIds,
      category: 'account',
      isSecurityNotice: true,
      title: 'A payment setting was changed',
      body: `A colleague has changed the ${settingName}. The audit log shows who.`,
      path: '/staff/organisation',
    }));
};
