import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { answerEvent, deleteAnswer } from './answer-event';
import { inviteGuests } from './invite-guests';
import { getEvent, listEvents } from './queries';
import { createEvent, updateEvent } from './save-event';

export const eventsFeature: Feature = {
  routes: [
    defineRoute(eventEndpoints.listEvents, listEvents),
    defineRoute(eventEndpoints.getEvent, getEvent),
    defineRoute(eventEndpoints.answerEvent, answerEvent),
    defineRoute(eventEndpoints.deleteAnswer, deleteAnswer),
    defineRoute(eventEndpoints.createEvent, createEvent),
    defineRoute(eventEndpoints.updateEvent, updateEvent),
    defineRoute(eventEndpoints.inviteGuests, inviteGuests),
  ],
};
