import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { createApp } from '@/createApp';
import { createTemplateFixture } from '@/dev/data/recordFixtures';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { pressButton } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';

const records = { templates: [createTemplateFixture({ name: 'Gym' })] };

function renderAppWithScreenReader() {
  const services = createFakeServices(records);
  services.device.isScreenReaderEnabled.mockResolvedValue(true);
  return renderApp({ services });
}

function emitKeyboardEvent(eventName, height) {
  const [, listener] = jest
    .mocked(KeyboardEvents.addListener)
    .mock.calls.findLast(([name]) => name === eventName);
  return act(async () => listener({ height }));
}

function getSheetProps() {
  return screen.UNSAFE_getByType(BottomSheet).props;
}

async function addEvent() {
  await pressButton('Add event');
  await pressButton(/^Gym/);
}

describe('a sheet', () => {
  it('fits between the keyboard and the top margin', async () => {
    await renderApp();
    await pressButton('Add event');

    await emitKeyboardEvent('keyboardWillShow', 300);

    expect(getSheetProps()).toMatchObject({
      bottomInset: 300,
      maxDynamicContentSize: Dimensions.get('window').height - 312,
    });
  });

  it('returns to the bottom when the keyboard starts to hide', async () => {
    await renderApp();
    await emitKeyboardEvent('keyboardWillShow', 300);
    await pressButton('Add event');

    await emitKeyboardEvent('keyboardWillHide', 0);

    expect(getSheetProps().bottomInset).toBe(0);
  });

  it('leaves drags on an embedded date picker to the picker', async () => {
    const dateTimePicker = { presentation: 'embedded', Picker: () => null };
    await renderApp({ services: { ...createFakeServices(), dateTimePicker } });

    await pressButton(/^Go to/);

    expect(getSheetProps().enableContentPanningGesture).toBe(false);
  });

  it("moves the screen reader's focus to its title", async () => {
    await renderAppWithScreenReader();

    await pressButton('Add event');
    await advanceTime(240);

    const [element, eventType] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock
      .lastCall;
    expect([element.props.children, eventType]).toEqual(['Add event', 'focus']);
  });

  it("closes on VoiceOver's escape gesture", async () => {
    await renderApp();
    await pressButton('Add event');

    fireEvent(screen.getByRole('heading', { name: 'Add event' }), 'accessibilityEscape');

    expect(screen.queryByRole('heading', { name: 'Add event' })).toBeNull();
  });

  it('does not reopen when the root mounts again on the same stores', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    const App = createApp(createFakeServices());
    render(<App />);
    await act(async () => {});
    await pressButton('Add event');

    screen.unmount();
    render(<App />);
    await act(async () => {});

    expect(screen.queryByRole('heading', { name: 'Add event' })).toBeNull();
  });
});

describe('a toast', () => {
  it('hides Undo after 6 seconds', async () => {
    await renderApp({ records });
    await addEvent();
    const undoButton = screen.getByRole('button', { name: 'Undo' });

    await advanceTime(6000);

    expect(undoButton).not.toBeOnTheScreen();
  });

  it('hides Undo when a sheet opens', async () => {
    await renderApp({ records });
    await addEvent();

    await pressButton('Add event');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('keeps Undo for a minute with a screen reader', async () => {
    await renderAppWithScreenReader();
    await addEvent();

    await advanceTime(59_000);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('is announced after the current speech', async () => {
    await renderAppWithScreenReader();

    await addEvent();

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      expect.stringContaining('Gym'),
      { queue: true },
    );
  });
});
