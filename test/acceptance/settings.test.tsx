import { act, fireEvent, screen } from '@testing-library/react-native';

import { listVisibleDates } from '@/test/support/calendar';
import { pressButton, pressCheckbox } from '@/test/support/interactions';
import { restartApp } from '@/test/support/renderApp';
import { performAccessibilityAction, renderSettings } from '@/test/support/settings';

describe('check 4: ten days in week view', () => {
  async function moveSlider(value) {
    await act(async () =>
      fireEvent(
        screen.getByTestId('week-days-slider', { includeHiddenElements: true }),
        'valueChange',
        value,
      ),
    );
  }

  it('shows 10 columns', async () => {
    await renderSettings();

    await moveSlider(10);
    await pressButton('Back');

    expect(listVisibleDates()).toHaveLength(10);
  });

  it('does not accept 11', async () => {
    const { repository } = await renderSettings();

    await moveSlider(11);

    expect(repository.records.settings.weekDays).toBe(10);
  });
});

describe('check 12: menu pins', () => {
  async function pinTrackersAndTodos() {
    const services = await renderSettings();
    await pressButton(/^Choose pins/);
    await pressCheckbox('Trackers');
    await pressCheckbox('To-do');
    await pressButton('Done');
    return services;
  }

  async function listFirstMenuLabels() {
    await pressButton('Menu');
    return screen
      .getAllByRole('link')
      .slice(0, 3)
      .map((link) => link.props.accessibilityLabel);
  }

  it('lists the pins first, in the order of pinning', async () => {
    await pinTrackersAndTodos();

    await pressButton('Back');

    expect(await listFirstMenuLabels()).toEqual(['Trackers', 'To-do', 'Calendar']);
  });

  it('keeps a changed order after a restart', async () => {
    const services = await pinTrackersAndTodos();

    await performAccessibilityAction('Reorder To-do', 'moveUp');
    await restartApp(services);

    expect(await listFirstMenuLabels()).toEqual(['To-do', 'Trackers', 'Calendar']);
  });
});
