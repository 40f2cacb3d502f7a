import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { organisationEndpoints } from '@philanthropy/core/organisation/endpoints';
import { hasReceiptDetails } from '@philanthropy/core/organisation/rules';
import { staffAccountEndpoints } from '@philanthropy/core/staff-accounts/endpoints';
import { useApiQuery } from '@/api/queries';
import { useCanManage, useCurrentUser } from '@/session/current-user';

export interface SetupStep {
  title: string;
  subtitle: string;
  href: string;
  isDone: boolean;
  isOptional?: boolean;
}

/** Empty while loading, for auditors, and once every required step is done. */
function useInstallationSteps(): SetupStep[] {
  const options = { enabled: useCanManage() };
  const organisation = useApiQuery(organisationEndpoints.getOrganisation, {}, options).data;
  const staff = useApiQuery(staffAccountEndpoints.listStaff, { limit: 2 }, options).data;
  const funds = useApiQuery(fundEndpoints.searchFunds, { limit: 1 }, options).data;
  const nonprofits = useApiQuery(
    nonprofitEndpoints.searchNonprofits,
    { vetted: true, limit: 1 },
    options,
  ).data;
  if (!organisation || !staff || !funds || !nonprofits) return [];

  const steps = [
    {
      title: 'Fill in the organisation',
      subtitle: 'Its legal details go on receipts, and members need its pay-in instructions.',
      href: '/staff/organisation',
      isDone: hasReceiptDetails(organisation) && organisation.pay_in_instructions !== '',
    },
    {
      title: 'Add a colleague',
      subtitle: 'Optional. With two of you, one approves a large grant and the other pays it.',
      href: '/staff/team?id=new',
      isDone: staff.items.length > 1,
      isOptional: true,
    },
    {
      title: 'Add and vet nonprofits',
      subtitle: 'Members can give only to those you have vetted. Import takes a whole list.',
      href: '/staff/nonprofits',
      isDone: nonprofits.items.length > 0,
    },
    {
      title: 'Bring in the first fund',
      subtitle: 'Import the funds you run, or have a member apply and set one up.',
      href: '/staff/imports',
      isDone: funds.items.length > 0,
    },
  ];
  return steps.every((step) => step.isDone || step.isOptional) ? [] : steps;
}

export function useSetupSteps(): SetupStep[] {
  const nameStep = {
    title: 'Add your name',
    subtitle: 'Colleagues see it in the team and in the audit log.',
    href: '/settings?id=profile',
    isDone: useCurrentUser().display_name !== '',
  };
  return [nameStep, ...useInstallationSteps()];
}
