import { communityEndpoints } from '@philanthropy/core/community/endpoints';
import type { Group } from '@philanthropy/core/community/schemas';
import { introductionEndpoints } from '@philanthropy/core/introductions/endpoints';
import {
  createGroup,
  createIntroduction,
  createPost,
  createReply,
} from '../../test/support/community-factories';
import type { Demo, PersonKey } from './demo';

type DemoPost = [daysAgo: number, author: PersonKey, body: string];

interface DemoThread {
  post: DemoPost;
  replies?: DemoPost[];
  report?: { reporter: PersonKey; reason: string };
}

const GROUPS: { name: string; topic: string; members: PersonKey[]; threads: DemoThread[] }[] = [
  {
    name: 'Sport and young people',
    topic: 'What works when a club is the way in to school, health and work.',
    members: ['owner', 'recommendDelegate', 'musician', 'brand', 'secondStaff'],
    threads: [
      {
        post: [
          21.2,
          'brand',
          'We have 400 training kits left from last season, all unbranded. Is that a help to a small club, or just a storage problem?',
        ],
        replies: [
          [
            20.9,
            'owner',
            'Ask them first, and pay the freight and duty. One of ours spent more clearing a shipment than it was worth.',
          ],
          [20.1, 'brand', 'That had not crossed our minds. Thank you.'],
        ],
      },
      {
        post: [
          4.3,
          'owner',
          'Three years in, the grants I’m proudest of paid coaches’ salaries. Nobody cuts a ribbon for a salary, but the girls keep coming because the same person is there every Saturday.\n\nHas anyone moved to multi-year commitments? How did you word it?',
        ],
        replies: [
          [
            4.1,
            'musician',
            'We did, for the music schools. Three years, reviewed each spring, no restrictions. The director told me it was the first time she could offer a teacher a proper contract.',
          ],
          [
            3.2,
            'secondStaff',
            'A one-page letter of intent is usually enough. Each year’s grant still goes through review, so nothing is promised that the fund can’t pay.',
          ],
          [
            0.4,
            'brand',
            'Following this. Our board meets in March and I’d like to propose the same.',
          ],
        ],
      },
      {
        post: [
          1.3,
          'recommendDelegate',
          'For anyone planning a site visit in the off-season: go without cameras the first time. You’ll hear a different story.',
        ],
      },
    ],
  },
  {
    name: 'Arts in schools',
    topic: 'Music, film and theatre for children who would otherwise go without.',
    members: ['owner', 'musician', 'director', 'smallFundOwner', 'emptyFundOwner', 'viewDelegate'],
    threads: [
      {
        post: [
          9.2,
          'director',
          'How do you ask a tiny organisation for results without burying them in forms?',
        ],
        replies: [
          [8.4, 'musician', 'One number that they already count, and one story. Once a year.'],
          [7.1, 'owner', 'We swapped the written report for a half-hour call. I learn far more.'],
        ],
      },
      {
        post: [
          0.9,
          'smallFundOwner',
          'My new edition of prints goes on sale on Friday, with a discount for members: https://example.com/prints',
        ],
        report: {
          reporter: 'director',
          reason: 'This reads as an advertisement, not a conversation about giving.',
        },
      },
    ],
  },
  {
    name: 'Your first year',
    topic: 'For members who are setting up a fund. No question is too small.',
    members: ['newMember', 'emptyFundOwner', 'smallFundOwner', 'owner', 'secondStaff'],
    threads: [
      {
        post: [
          6.2,
          'emptyFundOwner',
          'I keep rewriting my mission statement. How narrow was yours at the start?',
        ],
        replies: [
          [
            5.3,
            'owner',
            'Far too wide. Make three small grants first; the mission writes itself after that.',
          ],
        ],
      },
    ],
  },
];

function scheduleThread(
  demo: Demo,
  group: Group,
  { post, replies = [], report }: DemoThread,
): void {
  const [daysAgo, author, body] = post;
  demo.scheduleStep(daysAgo, async () => {
    const thread = await createPost(demo.people[author], group, body);
    for (const [replyDaysAgo, replyAuthor, replyBody] of replies) {
      demo.scheduleStep(replyDaysAgo, () =>
        createReply(demo.people[replyAuthor], thread, replyBody),
      );
    }
    if (report) {
      await demo.people[report.reporter].call(communityEndpoints.reportPost, {
        id: thread.id,
        reason: report.reason,
      });
    }
  });
}

function scheduleIntroductions(demo: Demo): void {
  const { owner, musician, director } = demo.people;
  demo.scheduleStep(45, async () => {
    const note =
      'You have both spent years funding the people who teach, not the buildings. We think you would enjoy comparing notes.';
    const { id } = await createIntroduction(demo, owner, musician, note);
    await owner.call(introductionEndpoints.acceptIntroduction, { id });
    await musician.call(introductionEndpoints.acceptIntroduction, { id });
  });
  demo.scheduleStep(2, () =>
    createIntroduction(
      demo,
      owner,
      director,
      'One of you is planning a documentary about girls in sport, and the other funds the clubs where it could be made. There may be something to do together.',
    ),
  );
}

export function seedCommunity(demo: Demo): void {
  for (const { members, threads, ...details } of GROUPS) {
    demo.scheduleStep(60, async () => {
      const group = await createGroup(
        demo,
        members.map((key) => demo.people[key]),
        details,
      );
      for (const thread of threads) scheduleThread(demo, group, thread);
    });
  }
  scheduleIntroductions(demo);
}
