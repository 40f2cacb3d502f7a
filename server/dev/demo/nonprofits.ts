import type { InputOf } from '@philanthropy/core/api/endpoint';
import { favoriteEndpoints } from '@philanthropy/core/favorites/endpoints';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import type { Nonprofit } from '@philanthropy/core/nonprofits/schemas';
import { vettingEndpoints } from '@philanthropy/core/vetting/endpoints';
import { HISTORY_DAYS, type Demo } from './demo';
import { PLACES, PROGRAMMES } from './programmes';

type NonprofitInput = InputOf<typeof nonprofitEndpoints.createNonprofit>;

const REVETTING_INTERVAL_DAYS = 330;

function composeNonprofits({ random }: Demo): NonprofitInput[] {
  return PLACES.flatMap(([country, nameStarts]) =>
    PROGRAMMES.map(({ causes, themes, nameEndings, work, result }) => {
      const name = `${random.pickItem(nameStarts)} ${random.pickItem(nameEndings)}`;
      const registrationNumber = random.drawInteger(100_000, 999_999);
      return {
        name,
        country,
        causes,
        themes,
        registration_id: `DEMO-${country}-${registrationNumber}`,
        contact_email: `office-${registrationNumber}@example.org`,
        description: `Founded in ${random.drawInteger(1988, 2019)}, ${name} ${work}. This organisation is invented for the demo.`,
        impact_notes: `Last year, ${(random.drawInteger(12, 240) * 10).toLocaleString('en-US')} ${result}. ${random.drawInteger(78, 92)}% of spending went to programmes.`,
      };
    }),
  );
}

function vetNonprofit(demo: Demo, id: string, eligible: boolean): Promise<unknown> {
  const basis = eligible
    ? 'In good standing on the national register. Latest audited accounts reviewed.'
    : 'The last two annual returns have not been filed.';
  return demo.staff.call(vettingEndpoints.vetNonprofits, {
    nonprofit_ids: [id],
    eligible,
    basis,
    sanctions_checked: true,
  });
}

async function addNonprofit(
  demo: Demo,
  { eligible, ...input }: NonprofitInput,
): Promise<Nonprofit> {
  const nonprofit = await demo.staff.call(nonprofitEndpoints.createNonprofit, input);
  if (eligible !== undefined) await vetNonprofit(demo, nonprofit.id, eligible);
  return nonprofit;
}

function seedRecipient(demo: Demo, input: NonprofitInput): void {
  demo.scheduleStep(HISTORY_DAYS + 5, async () => {
    const nonprofit = await addNonprofit(demo, { ...input, eligible: true });
    demo.recipients.push(nonprofit);
    for (
      let daysAgo = HISTORY_DAYS - REVETTING_INTERVAL_DAYS;
      daysAgo > 0;
      daysAgo -= REVETTING_INTERVAL_DAYS
    ) {
      demo.scheduleStep(daysAgo, () => vetNonprofit(demo, nonprofit.id, true));
    }
  });
}

export function seedNonprofits(demo: Demo): void {
  composeNonprofits(demo).forEach((input, index) => {
    if (index % 3 === 0) {
      seedRecipient(demo, input);
    } else if (index % 29 === 0) {
      demo.scheduleStep(demo.random.drawInteger(1, 9), () => addNonprofit(demo, input));
    } else {
      demo.scheduleStep(demo.random.drawInteger(10, 355), () =>
        addNonprofit(demo, { ...input, eligible: index % 7 !== 1 }),
      );
    }
  });

  demo.scheduleStep(20, async () => {
    for (const nonprofit of demo.recipients.slice(0, 5)) {
      await demo.people.owner.call(favoriteEndpoints.addFavorite, { nonprofit_id: nonprofit.id });
    }
  });
}
