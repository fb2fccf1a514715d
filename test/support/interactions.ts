import { act, fireEvent, screen } from '@testing-library/react-native';

// `name` is a string or a RegExp, matched against the accessibility label or the text.

let touchCount = 0;

/** Runs the events of one touch, and waits for the updates that they cause. */
async function performTouch(fireEvents) {
  touchCount++;
  await act(async () => {
    fireEvents();
  });
}

export async function countTouches(runInteractions) {
  const initialCount = touchCount;
  await runInteractions();
  return touchCount - initialCount;
}

export function pressElement(element) {
  return performTouch(() => fireEvent.press(element));
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export function pressRadio(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function pressCheckbox(name) {
  return pressElement(screen.getByRole('checkbox', { name }));
}

export function longPressButton(name) {
  const button = screen.getByRole('button', { name });
  return performTouch(() => fireEvent(button, 'longPress', { nativeEvent: { locationY: 0 } }));
}

export function toggleSwitch(name) {
  return pressElement(screen.getByRole('switch', { name }));
}

export async function typeText(label, text) {
  await act(async () => {
    fireEvent.changeText(screen.getByLabelText(label), text);
  });
}

export function openTab(name) {
  return pressElement(screen.getByRole('tab', { name }));
}

export async function openMenuSection(name) {
  await pressButton('Menu');
  await pressElement(screen.getByRole('link', { name: new RegExp(`^${name}`) }));
}

/** Presses the button `name` and answers the date or time picker that it opens with `value`. */
export function pickDateTime(services, name, value) {
  services.dateTimePicker.openDialog.mockResolvedValueOnce(value);
  return pressButton(name);
}
