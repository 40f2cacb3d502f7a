import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import { leavingEndpoints } from '@philanthropy/core/leaving/endpoints';
import { expect, test } from 'vitest';
import { createEvent, createGuests } from '../support/programme-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

test('the data download holds the member’s own answer only', async () => {
  const event = await createEvent(app, { capacity: 1 });
  const [, waiting] = await createGuests(app, event, 2);

  const data = JSON.parse(String(await waiting.call(leavingEndpoints.downloadMyData)));

  expect(data.events_and_workshops).toMatchObject([{ title: event.title, answer: 'waitlist' }]);
});

test('deleting an account frees its seat', async () => {
  const { id } = await createEvent(app, { capacity: 1 });
  const [seated, waiting] = await createGuests(app, { id }, 2);

  await seated.call(leavingEndpoints.deleteAccount, { email: seated.email });

  expect((await waiting.call(eventEndpoints.getEvent, { id })).my_answer).toBe('yes');
});
