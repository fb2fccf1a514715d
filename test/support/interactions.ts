import { act, fireEvent, screen } from '@testing-library/react-native';

// `name` is a string or a RegExp, matched against the accessibility label or the text.

export async function pressElement(element) {
  await act(async () => {
    fireEvent.press(element);
  });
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

export async function longPressButton(name) {
  await act(async () => {
    fireEvent(screen.getByRole('button', { name }), 'longPress');
  });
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
  await pressElement(screen.getByRole('link', { name }));
}

/** Presses the button `name` and answers the date or time picker that it opens with `value`. */
export function pickDateTime(services, name, value) {
  services.dateTimePicker.openDialog.mockResolvedValueOnce(value);
  return pressButton(name);
}
