import { createEventFixture, createTemplateFixture } from '@/dev/data/recordFixtures';
import { groupTemplates } from '@/domain/templates/templateGroups';
import { getTemplateTime } from '@/domain/templates/templateTime';
import { createTestPlanner } from '@/test/support/createTestPlanner';

describe('groupTemplates', () => {
  it('separates pinned, recent and remaining templates', () => {
    const pinned = createTemplateFixture({ pinned: true, lastUsedAt: '2027-03-03T09:00:00.000Z' });
    const older = createTemplateFixture({ name: 'Art', lastUsedAt: '2027-03-01T09:00:00.000Z' });
    const newer = createTemplateFixture({ name: 'Zumba', lastUsedAt: '2027-03-02T09:00:00.000Z' });
    const unused = createTemplateFixture();

    expect(groupTemplates([unused, older, newer, pinned])).toEqual({
      pinned: [pinned],
      recent: [newer, older],
      remaining: [unused],
    });
  });
});

describe('getTemplateTime', () => {
  const { events } = createTestPlanner({
    events: [
      createEventFixture({ templateId: 'shift', start: '2027-03-05T14:00' }),
      createEventFixture({ templateId: 'shift', start: '2027-03-01T06:00' }),
    ],
  });

  it('prefers the default start', () => {
    expect(
      getTemplateTime(createTemplateFixture({ id: 'shift', defaultStart: '07:30' }), events),
    ).toBe('07:30');
  });

  it('uses the time of the latest event without a default start', () => {
    expect(getTemplateTime(createTemplateFixture({ id: 'shift' }), events)).toBe('14:00');
  });

  it('uses 09:00 for a template that was never planned', () => {
    expect(getTemplateTime(createTemplateFixture(), events)).toBe('09:00');
  });
});
