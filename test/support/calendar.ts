import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { POINTS_PER_MINUTE } from '@/components/timeGrid/gridGeometry';
import { toMinuteOfDay } from '@/utils/localTime';

import { longPressButton, pressElement, toggleSwitch } from './interactions';
import { advanceTime } from './renderApp';

export function listVisibleDates() {
  return screen
    .getAllByTestId(/^column-/)
    .map((column) => column.props.testID.replace('column-', ''));
}

/** Returns the accessibility labels of the blocks in a day column, in start order. */
export function listBlockLabels(date) {
  return within(screen.getByTestId(`column-${date}`))
    .queryAllByRole('button', { name: / – / })
    .map((block) => block.props.accessibilityLabel);
}

/** Puts a finger on a slot, and returns the function that lifts it. */
export function prepareSlotPress(date, time) {
  const columnWidth = screen.getByTestId(`column-${date}`).props.style.width;
  const nativeEvent = {
    locationX: (listVisibleDates().indexOf(date) + 0.5) * columnWidth,
    locationY: (toMinuteOfDay(time) + 5) * POINTS_PER_MINUTE,
  };
  const slots = screen.getByTestId('time-grid-slots');
  fireEvent(slots, 'pressIn', { nativeEvent });
  return () => pressElement(slots);
}

export function pressSlot(date, time) {
  const releasePress = prepareSlotPress(date, time);
  return releasePress();
}

/** Presses a cell of the month view, or a date above the week view. */
export function pressDay(date) {
  return pressElement(screen.getByTestId(`day-${date}`));
}

export function toggleCopyMode() {
  return toggleSwitch('Copy mode');
}

/** Swipes to the next (1) or the previous (-1) period. */
export async function swipePage(direction) {
  await advanceTime(100);
  const translationX = -direction * 500;
  await act(async () => {
    fireGestureHandler(getByGestureTestId('rnrc-gesture-handler'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: -direction * 500 },
    ]);
  });
  await advanceTime(400);
}

/** Returns the drag gesture's callbacks. `fireGestureHandler` cannot pause for the long press. */
export function getDragHandlers() {
  return getByGestureTestId('event-drag').handlers;
}

export async function dragBlock(name, { dayCount, minuteCount }) {
  const columnWidth = screen.getAllByTestId(/^column-/)[0].props.style.width;
  getDragHandlers().onBegin({ x: 0, y: 0 });
  await longPressButton(name);
  getDragHandlers().onUpdate({ x: dayCount * columnWidth, y: minuteCount * POINTS_PER_MINUTE });
  getDragHandlers().onFinalize({}, true);
  await advanceTime(50);
}
