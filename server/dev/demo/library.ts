import { readFile } from 'node:fs/promises';
import { libraryEndpoints } from '@philanthropy/core/library/endpoints';
import type { ResourceSummary } from '@philanthropy/core/library/schemas';
import { DEMO_CLIP_PATH } from '../serve-demo-clip';
import type { Demo } from './demo';

type Article = Omit<ResourceSummary, 'id' | 'published_at'> & { fileName: string };

/** Newest first. */
const ARTICLES: Article[] = [
  {
    kind: 'guide',
    fileName: 'values.md',
    title: 'Align your giving with your values',
    summary: 'From a year of scattered gifts to one sentence that helps you say no.',
    topics: ['Values', 'Strategy'],
    causes: ['education'],
  },
  {
    kind: 'guide',
    fileName: 'work.md',
    title: 'Align your giving with your work',
    summary: 'Use your audience, craft and contracts without mixing up fund and business.',
    topics: ['Career', 'Strategy'],
    causes: ['sport', 'arts'],
  },
  {
    kind: 'guide',
    fileName: 'nonprofit.md',
    title: 'Size up a nonprofit in half an hour',
    summary: 'Three figures to read and five questions to ask.',
    topics: ['Grantmaking'],
    causes: ['health', 'environment'],
  },
  {
    kind: 'guide',
    fileName: 'general-support.md',
    title: 'General support or a project grant?',
    summary: 'When to attach conditions, and what they cost.',
    topics: ['Grantmaking', 'Strategy'],
    causes: ['community'],
  },
  {
    kind: 'guide',
    fileName: 'anonymity.md',
    title: 'When to put your name to a gift',
    summary: 'How to decide, and how to keep a private gift private.',
    topics: ['Privacy', 'Career'],
    causes: ['human-rights', 'mental-health'],
  },
  {
    kind: 'guide',
    fileName: 'family.md',
    title: 'Giving as a family',
    summary: 'A real part for each generation, and one meeting a year.',
    topics: ['Family', 'Values'],
    causes: ['children'],
  },
  {
    kind: 'case_study',
    fileName: 'sprinter.md',
    title: 'The track that became a bus',
    summary: 'A sprinter asks one question before she builds.',
    topics: ['Grantmaking'],
    causes: ['sport', 'equality'],
  },
  {
    kind: 'case_study',
    fileName: 'tour.md',
    title: 'Twelve cities, twelve grants',
    summary: 'A musician finds that his crew is the gift.',
    topics: ['Career'],
    causes: ['arts', 'education'],
  },
  {
    kind: 'case_study',
    fileName: 'flood.md',
    title: 'After the cameras left',
    summary: 'A fashion house holds back two thirds of a disaster gift.',
    topics: ['Strategy'],
    causes: ['disaster-relief', 'food-and-water'],
  },
];

const DAYS_BETWEEN_ARTICLES = 19;

export function seedLibrary(demo: Demo): void {
  for (const [index, { fileName, ...article }] of ARTICLES.entries()) {
    demo.scheduleStep((index + 1) * DAYS_BETWEEN_ARTICLES, async () => {
      const body = await readFile(new URL(`library/${fileName}`, import.meta.url), 'utf8');
      await demo.staff.call(libraryEndpoints.createResource, { ...article, body, published: true });
    });
  }
  demo.scheduleStep(30, () =>
    demo.staff.call(libraryEndpoints.createResource, {
      kind: 'video',
      title: 'How a grant works',
      summary: 'From your recommendation to the nonprofit’s report, in twenty seconds.',
      body: [
        'This film has no sound. It shows four steps.',
        '',
        '1. **You recommend.** The amount is set aside at once.',
        '2. **We review.** We check that the nonprofit is eligible.',
        '3. **We pay.** You choose whether your name appears.',
        '4. **You hear back.** Outcomes arrive on Home.',
      ].join('\n'),
      media_url: demo.config.publicUrl + DEMO_CLIP_PATH,
      topics: ['Grantmaking'],
      published: true,
    }),
  );
  demo.scheduleStep(2, () =>
    demo.staff.call(libraryEndpoints.createResource, {
      kind: 'guide',
      title: 'Saying no kindly',
      summary: 'A quick, clear answer is a gift too.',
      body: 'Answer within a week, and point to your mission.\n\n> My fund supports girls’ education, so I won’t be able to help with this.',
      topics: ['Strategy'],
    }),
  );
}
