import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { openTab } from './interactions';
import { advanceTime, renderApp } from './renderApp';

export async function renderAgenda(records?, now?) {
  const services = await renderApp({ records, now });
  await openTab('Agenda');
  await advanceTime(100);
  return services;
}

export function withinNextEventCard() {
  return within(screen.getByTestId('next-event-card'));
}

export async function scrollAgenda(offset) {
  await act(async () => {
    fireEvent.scroll(screen.getByTestId('agenda-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y: offset },
        contentSize: { width: 390, height: offset + 700 },
        layoutMeasurement: { width: 390, height: 700 },
      },
    });
  });
  await advanceTime(200);
}
