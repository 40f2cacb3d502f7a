import type { EventKind } from '@philanthropy/core/events/schemas';
import type { PersonKey } from './demo';

export interface RelativeTimes {
  daysAhead: number;
  time: string;
  hours: number;
  timeZone: string;
}

interface DemoOccasion {
  title: string;
  description: string;
  times: RelativeTimes;
  capacity: number;
  /** They ask for a seat in this order. */
  guests: PersonKey[];
}

interface DemoEvent extends DemoOccasion {
  kind: EventKind;
  city: string;
  venue: string;
  /** Makes the event invite-only. */
  invitees?: PersonKey[];
}

export const EVENTS: DemoEvent[] = [
  {
    title: 'A table for girls’ sport',
    kind: 'dinner',
    city: 'London',
    venue: 'The Garden Room, Aldermoor House',
    description:
      'Twelve members and two club founders talk about what keeps girls playing after fourteen.\n\nThere are no speeches, photographers or requests for money. A private entrance is available.',
    times: { daysAhead: 12, time: '19:30', hours: 3, timeZone: 'Europe/London' },
    capacity: 12,
    invitees: ['owner', 'musician', 'brand', 'recommendDelegate'],
    guests: ['musician', 'brand'],
  },
  {
    title: 'An evening in the print studio',
    kind: 'gathering',
    city: 'Lisbon',
    venue: 'Oficina da Andorinha',
    description:
      'Pull a print with this year’s apprentices, then stay for supper. The press has room for two guests.',
    times: { daysAhead: 26, time: '18:00', hours: 3, timeZone: 'Europe/Lisbon' },
    capacity: 2,
    guests: ['director', 'smallFundOwner'],
  },
  {
    title: 'The members’ summit',
    kind: 'summit',
    city: 'Accra',
    venue: 'Silk Cotton Pavilion',
    description:
      'Two days with the people who run the work that members fund. The first is spent on visits in small groups, and the second on what we could do together.',
    times: { daysAhead: 68, time: '09:30', hours: 31.5, timeZone: 'Africa/Accra' },
    capacity: 80,
    guests: ['owner', 'musician', 'director', 'viewDelegate'],
  },
  {
    title: 'First films: a private screening',
    kind: 'gathering',
    city: 'New York',
    venue: 'The Lanternhouse',
    description: 'Five short films by young directors whom members have supported.',
    times: { daysAhead: -40, time: '19:00', hours: 2.5, timeZone: 'America/New_York' },
    capacity: 40,
    guests: ['owner', 'director'],
  },
];

export const WORKSHOPS: (DemoOccasion & { series: string })[] = [
  {
    series: 'Your first year of giving',
    title: 'Write your mission',
    description: 'Bring a list of your last ten gifts, and leave with one sentence.',
    times: { daysAhead: 5, time: '17:00', hours: 1, timeZone: 'Europe/London' },
    capacity: 12,
    guests: ['owner', 'newMember'],
  },
  {
    series: 'Your first year of giving',
    title: 'Read a nonprofit’s accounts',
    description: 'We go through one annual report together. No finance background is needed.',
    times: { daysAhead: 19, time: '17:00', hours: 1, timeZone: 'Europe/London' },
    capacity: 12,
    guests: ['emptyFundOwner'],
  },
  {
    series: 'Giving in the public eye',
    title: 'Interview practice',
    description:
      'Two members rehearse difficult questions about their giving. Nothing is recorded.',
    times: { daysAhead: 9, time: '12:00', hours: 1.5, timeZone: 'America/New_York' },
    capacity: 2,
    guests: ['musician', 'director'],
  },
  {
    series: 'Giving in the public eye',
    title: 'Put your cause in the contract',
    description: 'What to ask of a sponsor, and when. Managers and agents are welcome.',
    times: { daysAhead: 33, time: '12:00', hours: 1, timeZone: 'America/New_York' },
    capacity: 20,
    guests: ['recommendDelegate'],
  },
];
