import type { StaffedServer } from '../../test/support/account-factories';
import { createDelegate, createFund } from '../../test/support/giving-factories';
import type { Demo } from './demo';

export async function createDemoFunds(
  app: StaffedServer,
  people: Demo['people'],
): Promise<Demo['funds']> {
  const funds = {
    owner: await createFund(app, {
      owner: people.owner,
      name: 'The Open Field Fund',
      mission:
        'Sport gave me a way through. This fund backs the coaches, teachers and artists who give girls the same chance, in West Africa and wherever I have played.',
      focus_causes: [
        'education',
        'sport',
        'health',
        'arts',
        'equality',
        'mental-health',
        'environment',
      ],
    }),
    musician: await createFund(app, {
      owner: people.musician,
      name: 'Segunda Voz Fund',
      mission:
        'An instrument, a teacher and a safe room to practise in, for any child who wants them.',
      focus_causes: ['arts', 'education', 'children'],
    }),
    brand: await createFund(app, {
      owner: people.brand,
      name: 'Halden & Thorne Giving',
      mission:
        'We repair more than we take: clean rivers and fair work in the places where our cloth is made.',
      focus_causes: ['environment', 'climate', 'food-and-water', 'human-rights'],
      currency: 'GBP',
    }),
    director: await createFund(app, {
      owner: people.director,
      name: 'The Long Take Fund',
      mission: 'Patient support for people who are rebuilding their lives.',
      focus_causes: ['human-rights', 'housing', 'mental-health', 'disaster-relief'],
    }),
    smallFundOwner: await createFund(app, {
      owner: people.smallFundOwner,
      name: 'Eriksholm Studio Fund',
      mission: 'A share of every sale goes to art in schools.',
      focus_causes: ['arts'],
      balanceMinor: 1000_00,
    }),
    emptyFundOwner: await createFund(app, {
      owner: people.emptyFundOwner,
      name: 'House Lights Fund',
      mission: 'Theatre for towns that have lost theirs.',
      focus_causes: ['arts', 'community'],
    }),
  };
  await createDelegate(app, funds.owner, 'recommend', people.recommendDelegate);
  await createDelegate(app, funds.brand, 'recommend', people.recommendDelegate);
  await createDelegate(app, funds.musician, 'view', people.recommendDelegate);
  await createDelegate(app, funds.owner, 'view', people.viewDelegate);
  return funds;
}
