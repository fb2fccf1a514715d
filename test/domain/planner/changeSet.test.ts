import { createEventFixture, createTodoFixture } from '@/dev/data/recordFixtures';
import { applyChangeSet, invertChangeSet, mergeChangeSets } from '@/domain/planner/changeSet';
import { toPlannerRecords } from '@/domain/planner/plannerData';
import { createTestPlanner } from '@/test/support/createTestPlanner';

const mondayEvent = createEventFixture({ start: '2027-03-08T09:00' });
const tuesdayEvent = createEventFixture({ start: '2027-03-09T09:00' });
const todo = createTodoFixture();
const planner = createTestPlanner({ events: [mondayEvent], todos: [todo] });

describe('applyChangeSet', () => {
  it('keeps the identity of an untouched day', () => {
    const { eventsByDate } = applyChangeSet(planner, { events: { put: [tuesdayEvent] } });

    expect(eventsByDate.get('2027-03-08')).toBe(planner.eventsByDate.get('2027-03-08'));
  });

  it('keeps the identity of an untouched collection', () => {
    expect(applyChangeSet(planner, { events: { put: [tuesdayEvent] } }).todos).toBe(planner.todos);
  });

  it('indexes a moved event under its new dates only', () => {
    const movedEvent = { ...mondayEvent, start: '2027-03-10T23:30' };

    const { eventsByDate } = applyChangeSet(planner, { events: { put: [movedEvent] } });

    expect(eventsByDate.toObject()).toEqual({
      '2027-03-10': [movedEvent],
      '2027-03-11': [movedEvent],
    });
  });

  it('leaves its input unchanged', () => {
    applyChangeSet(planner, { events: { remove: [mondayEvent.id] } });

    expect(planner.eventsByDate.get('2027-03-08')).toEqual([mondayEvent]);
  });
});

describe('invertChangeSet', () => {
  it('reverts additions, updates, removals and settings', () => {
    const changeSet = {
      events: { put: [tuesdayEvent, { ...mondayEvent, title: 'Swim' }] },
      todos: { remove: [todo.id] },
      settings: { weekDays: 3 },
    };

    const revertedPlanner = applyChangeSet(
      applyChangeSet(planner, changeSet),
      invertChangeSet(planner, changeSet),
    );

    expect(toPlannerRecords(revertedPlanner)).toEqual(toPlannerRecords(planner));
  });
});

describe('mergeChangeSets', () => {
  it('lets a later removal win over a put', () => {
    expect(mergeChangeSets([{ todos: { put: [todo] } }, { todos: { remove: [todo.id] } }])).toEqual(
      { todos: { put: [], remove: [todo.id] } },
    );
  });

  it('lets a later put win over a removal', () => {
    expect(mergeChangeSets([{ todos: { remove: [todo.id] } }, { todos: { put: [todo] } }])).toEqual(
      { todos: { put: [todo], remove: [] } },
    );
  });
});
