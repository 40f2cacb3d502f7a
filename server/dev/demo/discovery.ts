import { shortlistEndpoints } from '@philanthropy/core/shortlist/endpoints';
import { suggestionEndpoints } from '@philanthropy/core/suggestions/endpoints';
import type { Demo, PersonKey } from './demo';

const SHORTLIST_NOTES: readonly [
  daysAgo: number,
  author: PersonKey,
  cause: string,
  note: string,
][] = [
  [18, 'owner', 'arts', ''],
  [
    12,
    'recommendDelegate',
    'education',
    'Small team, clean accounts. They asked about a three-year commitment.',
  ],
  [
    6,
    'recommendDelegate',
    'sport',
    'I met their director last week. They need a second pitch before the season starts.',
  ],
  [4, 'owner', 'sport', 'I love this one. Let’s visit in the spring, and keep it anonymous.'],
];

function findRecipient(demo: Demo, cause: string): Demo['recipients'][number] {
  const recipient = demo.recipients.findLast(({ causes }) => causes[0] === cause);
  if (!recipient) throw new Error(`No demo recipient has the first cause "${cause}"`);
  return recipient;
}

function seedShortlist(demo: Demo): void {
  for (const [daysAgo, author, cause, note] of SHORTLIST_NOTES) {
    demo.scheduleStep(daysAgo, () =>
      demo.people[author].call(shortlistEndpoints.saveShortlistEntry, {
        fund_id: demo.funds.owner.id,
        nonprofit_id: findRecipient(demo, cause).id,
        note,
      }),
    );
  }
}

function seedSuggestions(demo: Demo): void {
  demo.scheduleStep(3, () =>
    demo.people.owner.call(suggestionEndpoints.suggestNonprofit, {
      name: 'Enugu Hills Girls’ Athletics',
      country: 'NG',
      cause: 'sport',
      website: 'enugu-hills.example.org',
      note: 'My first coach volunteers there. They train about sixty girls on a school field.',
    }),
  );
  // A likely duplicate, for staff to merge.
  demo.scheduleStep(2, () => {
    const { name, country } = findRecipient(demo, 'arts');
    return demo.people.musician.call(suggestionEndpoints.suggestNonprofit, {
      name: `${name} Trust`,
      country,
      cause: 'arts',
      note: 'Their students opened for us on tour.',
    });
  });
}

export function seedDiscovery(demo: Demo): void {
  seedShortlist(demo);
  seedSuggestions(demo);
}
