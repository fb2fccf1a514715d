import fc from 'fast-check';

import { createEventFixture } from '@/dev/data/recordFixtures';
import { layOutDay } from '@/domain/calendar/dayLayout';
import { getDayEvents } from '@/domain/events/eventQueries';
import { createTestPlanner } from '@/test/support/createTestPlanner';
import { addMinutes } from '@/utils/localTime';

const DATE = '2027-03-10';

/** Each span is `[startMinute, durationMin]`, relative to the start of `DATE`. */
function layOutSpans(spans) {
  const events = spans.map(([startMinute, durationMin]) =>
    createEventFixture({ start: addMinutes(`${DATE}T00:00`, startMinute), durationMin }),
  );
  return layOutDay(getDayEvents(createTestPlanner({ events }), DATE), DATE);
}

function listColumns(blocks) {
  return blocks.map(({ columnIndex, columnCount }) => `${columnIndex + 1}/${columnCount}`);
}

function isSeparatedFrom(first, second) {
  const isAbove = first.endMinute <= second.startMinute;
  const isLeft =
    (first.columnIndex + first.columnSpan) / first.columnCount <=
    second.columnIndex / second.columnCount;
  return isAbove || isLeft;
}

it('lets consecutive events share a column beside a longer one', () => {
  expect(
    listColumns(
      layOutSpans([
        [540, 120],
        [540, 60],
        [600, 60],
      ]),
    ),
  ).toEqual(['1/2', '2/2', '2/2']);
});

it('gives the full width to an event after an overlap', () => {
  expect(
    listColumns(
      layOutSpans([
        [540, 60],
        [540, 60],
        [600, 60],
      ]),
    ),
  ).toEqual(['1/2', '2/2', '1/1']);
});

it('widens a block over the columns that are free beside it', () => {
  const blocks = layOutSpans([
    [540, 180],
    [540, 60],
    [540, 60],
    [600, 60],
  ]);

  expect(blocks.map((block) => block.columnSpan)).toEqual([1, 1, 1, 2]);
});

it('clips an event from the previous day at midnight', () => {
  expect(layOutSpans([[-120, 180]])).toMatchObject([{ startMinute: 0, endMinute: 60 }]);
});

it('draws a 5-minute event at 23:55 at the minimum height inside the day', () => {
  expect(layOutSpans([[1435, 5]])).toMatchObject([{ startMinute: 1418, endMinute: 1440 }]);
});

it('never covers an event with another', () => {
  const spans = fc.array(
    fc.tuple(fc.integer({ min: -300, max: 1439 }), fc.integer({ min: 5, max: 400 })),
    { maxLength: 40, size: 'max' },
  );

  fc.assert(
    fc.property(spans, (daySpans) => {
      const blocks = layOutSpans(daySpans);
      const coveredBlocks = blocks.filter((block) =>
        blocks.some(
          (other) =>
            other !== block && !isSeparatedFrom(block, other) && !isSeparatedFrom(other, block),
        ),
      );

      expect(coveredBlocks).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
