import { act, fireEvent, screen } from '@testing-library/react-native';

import { openMenuSection } from './interactions';
import { renderApp } from './renderApp';

export async function renderSettings(records?) {
  const services = await renderApp({ records });
  await openMenuSection('Settings');
  return services;
}

export async function performAccessibilityAction(label, actionName) {
  await act(async () => {
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  });
}
