import { act, fireEvent, screen } from '@testing-library/react-native';

import { openMenuSection, pressButton } from './interactions';

export async function openNewLocation() {
  await openMenuSection('Locations');
  await pressButton('New location');
}

/** `eventName` is, for example, "blur" or "submitEditing". */
export async function fireFieldEvent(label, eventName) {
  await act(async () => {
    fireEvent(screen.getByLabelText(label), eventName);
  });
}

export function getPinCoordinates() {
  return screen.getByTestId('marker-pin').props.coordinates;
}
