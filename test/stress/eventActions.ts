import {
  createBirthdayFixture,
  createClientFixture,
  createEventFixture,
  createLocationFixture,
  createTemplateFixture,
} from '@/dev/data/recordFixtures';
import { addCopy } from '@/domain/calendar/copySource';
import { deleteEvent, saveEvent } from '@/domain/events/eventChanges';
import { setEventStart } from '@/domain/events/eventFactory';
import { deleteReferencedRecord } from '@/domain/planner/references';

// An action receives the planner and the `events` that its calendar shows. It returns the change
// set of the code under test and the model's `expectedEvents`, or nothing when it does not apply.

export function pickReferences({ planner, random }) {
  const pickId = (collection) => random.pickItem([...planner[collection].keys()]) ?? null;
  const clientId = pickId('clients');
  return {
    clientIds: clientId ? [clientId] : [],
    locationId: pickId('locations'),
    templateId: pickId('templates'),
  };
}

export const EVENT_ACTIONS = {
  createEvent(context) {
    const { planner, events, random, now, createId } = context;
    const id = createId();
    // Long comments spread the events over several storage pages.
    const comment = 'x'.repeat(random.pickInteger(1, 2000));
    const event = createEventFixture({
      ...pickReferences(context),
      id,
      title: id,
      start: random.pickStart(now),
      comment,
    });
    return { changeSet: saveEvent(planner, event, createId), expectedEvents: [...events, event] };
  },

  copyEvent({ planner, events, nearbyEvents, random, now, createId }) {
    const event = random.pickItem(nearbyEvents);
    if (!event) return;
    const slot = { date: random.pickDate(now), time: null };
    return {
      changeSet: addCopy(
        planner,
        { type: 'event', eventId: event.id },
        slot,
        createId(),
        new Date(now),
      ),
      expectedEvents: [...events, { ...event, start: slot.date + event.start.slice(10) }],
    };
  },

  moveEvent({ planner, events, nearbyEvents, random, now, createId }) {
    const event = random.pickItem(nearbyEvents);
    if (!event) return;
    const movedEvent = setEventStart(event, random.pickStart(now));
    return {
      changeSet: saveEvent(planner, movedEvent, createId),
      expectedEvents: events.map((other) => (other === event ? movedEvent : other)),
    };
  },

  deleteEvent({ planner, events, nearbyEvents, random }) {
    const event = random.pickItem(nearbyEvents);
    if (!event) return;
    return {
      changeSet: deleteEvent(planner, event),
      expectedEvents: events.filter((other) => other !== event),
    };
  },

  createReferencedRecords({ events, createId }) {
    const location = createLocationFixture({ id: createId() });
    const client = createClientFixture({ id: createId(), locationId: location.id });
    const template = createTemplateFixture({
      id: createId(),
      clientIds: [client.id],
      locationId: location.id,
    });
    const birthday = createBirthdayFixture({ id: createId(), clientId: client.id });
    return {
      changeSet: {
        locations: { put: [location] },
        clients: { put: [client] },
        templates: { put: [template] },
        birthdays: { put: [birthday] },
      },
      expectedEvents: events,
    };
  },

  deleteReferencedRecord({ planner, events, random }) {
    const collection = random.pickItem(['clients', 'locations', 'templates']);
    const id = random.pickItem([...planner[collection].keys()]);
    if (!id) return;
    return { changeSet: deleteReferencedRecord(planner, collection, id), expectedEvents: events };
  },
};
