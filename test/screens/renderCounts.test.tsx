import { screen } from '@testing-library/react-native';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { Profiler } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as dayColumnModule from '@/components/timeGrid/DayColumn';
import * as pageModule from '@/components/timeGrid/TimeGridPage';
import { generateRecords } from '@/dev/data/generatedRecords';
import { getDragHandlers, pressSlot, swipePage } from '@/test/support/calendar';
import { longPressButton, pressButton, pressRadio } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';

const records = generateRecords('2027-03-10');

function countVisibleHostComponents() {
  return sumBy(
    screen.getAllByTestId(/^calendar-page/),
    (page) => page.findAll((node) => typeof node.type === 'string').length,
  );
}

it.each([
  ['Week', 7, 250],
  ['Week', 10, 300],
  ['Month', 7, 330],
  ['Year', 7, 500],
])(
  'draws a %s page of %i columns with at most %i host components',
  async (view, weekDays, maxCount) => {
    // May 2027 has six rows.
    await renderApp({ records: { ...records, settings: { weekDays } }, now: '2027-05-12T09:00' });

    await pressRadio(view);

    expect(countVisibleHostComponents()).toBeLessThanOrEqual(maxCount);
  },
);

it('renders only the affected day when an event is added to 50,000', async () => {
  const renderColumn = jest.spyOn(dayColumnModule, 'DayColumn');
  await renderApp({ records: generateRecords('2027-03-10', { eventCount: 50_000 }) });
  await advanceTime(100);
  renderColumn.mockClear();

  await pressSlot('2027-03-11', '06:00');
  await pressButton(/^Gym, 1 h/);

  expect(new Set(renderColumn.mock.calls.map(([props]) => props.date))).toEqual(
    new Set(['2027-03-11']),
  );
});

it('renders one page per swipe', async () => {
  const renderPage = jest.spyOn(pageModule, 'TimeGridPage');
  await renderApp({ records });
  await advanceTime(100);
  renderPage.mockClear();

  await swipePage(1);

  expect(renderPage.mock.calls.map(([props]) => props.fromDate)).toEqual(['2027-03-22']);
});

describe('React commits during a gesture', () => {
  const onCommit = jest.fn();

  async function countCommits(moveFinger) {
    moveFinger(0);
    await advanceTime(100);
    onCommit.mockClear();
    for (const frameIndex of range(1, 41)) {
      moveFinger(frameIndex);
      await advanceTime(17);
    }
    return onCommit.mock.calls.length;
  }

  beforeEach(async () => {
    await renderApp({
      records,
      wrapper: ({ children }) => (
        <Profiler id="app" onRender={onCommit}>
          {children}
        </Profiler>
      ),
    });
    await advanceTime(2000);
  });

  it('has none in 40 frames of a swipe', async () => {
    const { handlers } = getByGestureTestId('rnrc-gesture-handler');
    handlers.onStart({});

    expect(
      await countCommits((frameIndex) => handlers.onUpdate({ translationX: -20 - frameIndex * 5 })),
    ).toBe(0);
  });

  it('has one per 15-minute step in 40 frames of a drag', async () => {
    getDragHandlers().onBegin({ x: 0, y: 0 });
    await longPressButton(/^Class 1,/);

    expect(
      await countCommits((frameIndex) => getDragHandlers().onUpdate({ x: 0, y: frameIndex * 0.3 })),
    ).toBe(1);
  });
});
