import { EVENT_COLORS } from '@/constants/palette';
import { createEventFixture, createTemplateFixture } from '@/dev/data/recordFixtures';
import { mergeTemplateFields, suggestTemplateColor } from '@/domain/templates/templateFactory';
import { createTestPlanner } from '@/test/support/createTestPlanner';

describe('suggestTemplateColor', () => {
  it.each([
    [[], 'blue'],
    [['blue', 'green'], 'orange'],
    [[...Object.keys(EVENT_COLORS), 'blue'], 'green'],
  ])('after %j suggests %s', (usedNames, expectedName) => {
    const { templates } = createTestPlanner({
      templates: usedNames.map((name) => createTemplateFixture({ color: EVENT_COLORS[name] })),
    });

    expect(suggestTemplateColor(templates)).toBe(EVENT_COLORS[expectedName]);
  });
});

describe('mergeTemplateFields', () => {
  const eventFields = { clientIds: ['maya'], locationId: 'home', reminderLeadMin: 30 };
  const event = createEventFixture({ ...eventFields, comment: 'Bring a mat' });

  it('keeps the values that the template leaves empty', () => {
    expect(mergeTemplateFields(event, createTemplateFixture())).toMatchObject(eventFields);
  });

  it('takes the values that the template has', () => {
    const templateFields = { clientIds: ['omar'], locationId: 'gym', reminderLeadMin: 0 };

    expect(mergeTemplateFields(event, createTemplateFixture(templateFields))).toMatchObject(
      templateFields,
    );
  });

  it('keeps a typed comment', () => {
    const template = createTemplateFixture({ comment: 'Locker 4' });

    expect(mergeTemplateFields(event, template).comment).toBe('Bring a mat');
  });
});
